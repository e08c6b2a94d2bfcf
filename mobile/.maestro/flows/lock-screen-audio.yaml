# Not yet run. Acceptance check 3. The phone must have a swipe lock, with no code.
appId: app.evenbrief
tags: [not-yet-run, android]
---
- runFlow: ../steps/fresh-launch.yaml
- extendedWaitUntil:
    visible:
      id: brief-play
    timeout: 60000
- tapOn:
    id: brief-play
- assertVisible: Pause
- pressKey: Power
- waitForAnimationToEnd
- pressKey: Power
- assertVisible: Daily brief – .*
# The system offers Pause only while the audio is still playing.
- tapOn: Pause
- assertVisible: Play
- swipe:
    start: 50%, 95%
    end: 50%, 10%
- assertVisible: Play daily brief.*
