const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// In a debug build, the dev launcher chooses the bundle and starts the host itself.
const START_HOST_SOURCE = `#if !DEBUG
    factory.rootViewFactory.initializeReactHost(
      launchOptions: launchOptions,
      bundleConfiguration: factory.bundleConfiguration,
      devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default())
#endif`;

function insertHostStart(config) {
  config.modResults.contents = CodeGenerator.mergeContents({
    tag: 'headless-start',
    comment: '//',
    src: config.modResults.contents,
    newSrc: START_HOST_SOURCE,
    anchor: /return super\.application\(application, didFinishLaunchingWithOptions:/,
    offset: 0,
  }).contents;
  return config;
}

/**
 * Evaluates the JavaScript entry at every launch. Expo's scene delegate does so only when a scene
 * connects, and iOS need not connect one when it launches the app for the background task. A scene
 * that connects later reuses the host.
 */
module.exports = function withIosHeadlessStart(config) {
  return withAppDelegate(config, insertHostStart);
};
