# Not yet run. The key outlives a restart, but neither a reset nor a reinstall.
appId: app.evenbrief
tags: [not-yet-run]
---
- runFlow: ../steps/fresh-launch.yaml
- runFlow: ../steps/save-key.yaml
- launchApp
- tapOn: Settings
- assertVisible: AI Key, Valid

- scrollUntilVisible:
    element: Reset identifier
- tapOn: Reset identifier
- tapOn: Reset
- launchApp
- runFlow: ../steps/save-key.yaml

# iOS keeps the keychain when an app's data is removed, so the first launch has to clear it.
- runFlow: ../steps/fresh-launch.yaml
- tapOn: Settings
- assertVisible: AI Key, Not set up
