// iOS draws Apple Maps and Android draws MapLibre, so neither links the other's library.
module.exports = {
  dependencies: {
    'react-native-maps': { platforms: { android: null } },
    '@maplibre/maplibre-react-native': { platforms: { ios: null } },
  },
};
