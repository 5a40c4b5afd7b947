// iOS uses Vision and AVFoundation instead of ML Kit, whose pods have no arm64
// simulator slice and send usage metrics that cannot be turned off.
const ANDROID_ONLY = { platforms: { ios: null } };

module.exports = {
  dependencies: {
    '@react-native-ml-kit/text-recognition': ANDROID_ONLY,
    'react-native-vision-camera-barcode-scanner': ANDROID_ONLY,
  },
};
