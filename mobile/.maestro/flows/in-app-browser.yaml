# Not yet run. Acceptance check 2: a source opens over the app, which keeps its place.
appId: app.evenbrief
tags: [not-yet-run]
---
- runFlow: ../steps/fresh-launch.yaml
- tapOn:
    id: story-card
- scrollUntilVisible:
    element:
      id: source-link
- tapOn:
    id: source-link
- assertVisible: .*fiction.*
- runFlow:
    when:
      platform: iOS
    commands:
      - tapOn: Done|Close
- runFlow:
    when:
      platform: Android
    commands:
      - back
- assertVisible:
    id: source-link
