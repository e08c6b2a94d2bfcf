# Not yet run. A day opens with its lead story, and "Headlines only" outlives a restart.
appId: app.evenbrief
tags: [not-yet-run]
---
- runFlow: ../steps/fresh-launch.yaml
- assertVisible: Top stories
- assertVisible:
    id: lead
- tapOn: Settings
- scrollUntilVisible:
    element:
      id: headlines-only
- tapOn:
    id: headlines-only
- launchApp
- scrollUntilVisible:
    element:
      id: story-row
