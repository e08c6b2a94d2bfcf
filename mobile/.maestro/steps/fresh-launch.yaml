appId: app.evenbrief
---
- launchApp:
    clearState: true
    permissions:
      notifications: allow
- extendedWaitUntil:
    visible:
      id: story-card
    timeout: 60000
