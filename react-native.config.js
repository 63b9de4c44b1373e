module.exports = {
  dependencies: {
    // On Android, captions take their audio from WebRTC through MicrophoneTapModule.kt.
    'react-native-audio-api': { platforms: { android: null } },
  },
};
