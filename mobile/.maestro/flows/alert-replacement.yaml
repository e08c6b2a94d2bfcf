# Not yet run. Acceptance check 10. It waits out the 60-minute limit, so keep the screen on.
appId: app.evenbrief
tags: [not-yet-run, android, slow]
---
- runFlow: ../steps/fresh-launch.yaml
- tapOn: Settings
- scrollUntilVisible:
    element:
      id: alerts-switch
- tapOn:
    id: alerts-switch
# These are the first two stories that a newly started `npm run dev` breaks.
- runScript: ../steps/break-story.js
- swipe:
    start: 30%, 0%
    end: 30%, 70%
- extendedWaitUntil:
    visible: .*Maravu.*
    timeout: 180000
- runScript: ../steps/break-story.js
- extendedWaitUntil:
    visible: .*Kessara.*
    timeout: 3900000
- assertNotVisible: .*Maravu.*
