// A null platform turns autolinking off. Import each of these only from a file for its platform.
module.exports = {
  dependencies: {
    '@invertase/react-native-apple-authentication': { platforms: { android: null } },
    '@react-native-google-signin/google-signin': { platforms: { ios: null } },
    // Its Android stub implements none of the generated methods and does not compile.
    'react-native-watch-connectivity': { platforms: { android: null } },
    'react-native-wear-connectivity': { platforms: { ios: null } },
  },
};
