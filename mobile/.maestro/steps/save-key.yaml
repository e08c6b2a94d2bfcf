# From the Timeline to the Settings sheet, with a valid key saved.
appId: app.evenbrief
---
- tapOn: Settings
- tapOn: AI Key, Not set up
- scrollUntilVisible:
    element: Validate
- tapOn: Your key
- inputText: ${KEY}
- hideKeyboard
- tapOn: Validate
- assertVisible: Your key is valid
- tapOn:
    id: back
