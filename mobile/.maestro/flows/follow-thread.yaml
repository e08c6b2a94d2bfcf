# Not yet run. A thread opens from a card, is still followed after a restart, and takes a report.
appId: app.evenbrief
tags: [not-yet-run]
---
- runFlow: ../steps/fresh-launch.yaml
- scrollUntilVisible:
    element:
      id: thread-link
- tapOn:
    id: thread-link
- assertVisible: Where it stands
- tapOn:
    id: follow-thread
- launchApp
- tapOn: Settings
- scrollUntilVisible:
    element: Followed threads, 1
- tapOn: Followed threads, 1
- tapOn: '.*Latest: .*'
- assertVisible: Following .*

- tapOn:
    id: story-card
- scrollUntilVisible:
    element:
      id: report-story
- tapOn:
    id: report-story
- tapOn: It’s a repeat.*
- tapOn: Send report
- assertVisible: Thank you.*
