# Not yet run. Acceptance check 11. A debug build needs USB to load its code with the radios off.
appId: app.evenbrief
tags: [not-yet-run, android]
onFlowComplete:
  - setAirplaneMode: disabled
---
- runFlow: ../steps/fresh-launch.yaml
- setAirplaneMode: enabled
- launchApp
- assertVisible:
    id: offline-strip
- tapOn:
    id: story-card
- scrollUntilVisible:
    element:
      id: source-link
- tapOn:
    id: source-link
- assertVisible:
    id: source-error-screen
