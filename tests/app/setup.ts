jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);

// Jest has no layout pass, so a list would never draw more than its initial rows.
jest.mock('react-native/Libraries/Lists/FlatList', () => {
  const FlatList = jest.requireActual('react-native/Libraries/Lists/FlatList').default;
  const { createElement } = jest.requireActual('react');
  return { default: (props) => createElement(FlatList, { ...props, initialNumToRender: 20 }) };
});

// Expo Router's testing library installs this mock, which lacks the hook that sheets use.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
