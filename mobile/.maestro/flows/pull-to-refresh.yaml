# Not yet run. Pulling the Timeline down brings in a story that has just broken.
appId: app.evenbrief
tags: [not-yet-run]
---
- runFlow: ../steps/fresh-launch.yaml
- copyTextFrom:
    id: story-card
    index: 0
- evalScript: ${output.before = maestro.copiedText}
- runScript: ../steps/break-story.js
- repeat:
    times: 10
    while:
      true: ${maestro.copiedText == output.before}
    commands:
      - swipe:
          start: 50%, 35%
          end: 50%, 85%
      - waitForAnimationToEnd
      - copyTextFrom:
          id: story-card
          index: 0
- assertTrue: ${maestro.copiedText != output.before}
