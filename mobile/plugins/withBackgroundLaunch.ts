import { withAppDelegate } from 'expo/config-plugins';

import type { ConfigPlugin } from 'expo/config-plugins';

const ANCHOR = '    reactNativeFactory = factory\n';

// A launch with a scene has started React Native within the second, and this then does nothing.
// Starting it at once would lose the link that opened the app, which only the scene receives.
const START_WITHOUT_SCENE = `
    // A launch for the background task connects no scene, so nothing else would start JavaScript.
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: launchOptions,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default()
      )
    }
`;

/**
 * Expo 58 starts React Native only when a scene connects. When iOS relaunches a closed app for its
 * background task, the task would wait in a queue until it expired, and no alert would come.
 */
const withBackgroundLaunch: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(START_WITHOUT_SCENE)) return mod;
    if (!contents.includes(ANCHOR)) {
      throw new Error(
        "Expo's AppDelegate.swift has changed. Update plugins/withBackgroundLaunch.ts."
      );
    }
    mod.modResults.contents = contents.replace(ANCHOR, ANCHOR + START_WITHOUT_SCENE);
    return mod;
  });

export default withBackgroundLaunch;
