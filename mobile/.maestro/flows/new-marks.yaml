# Not yet run. A visit ends after half an hour away, which this flow waits out on the home screen.
appId: app.evenbrief
tags: [not-yet-run, android, slow]
---
- runFlow: ../steps/fresh-launch.yaml
- waitForAnimationToEnd
- pressKey: Home
- runScript: ../steps/break-story.js
- extendedWaitUntil:
    visible: Nothing says this
    timeout: 1860000
    optional: true
- launchApp:
    stopApp: false
- extendedWaitUntil:
    visible: .*New.*Maravu.*
    timeout: 60000

# On Android a source takes the app to the background, and the mark must outlast that.
- tapOn:
    id: story-card
    index: 1
- scrollUntilVisible:
    element:
      id: source-link
- tapOn:
    id: source-link
- back
- back
- scrollUntilVisible:
    element: .*New.*Maravu.*
    direction: UP
