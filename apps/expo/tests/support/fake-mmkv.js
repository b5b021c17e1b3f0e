// As on a phone, one id is one store. The library's own stand-in makes a new one for each call.
jest.mock("react-native-mmkv", () => {
  const mmkv = jest.requireActual("react-native-mmkv");
  const stores = {};
  function createMMKV({ id }) {
    stores[id] ??= mmkv.createMMKV({ id });
    return stores[id];
  }
  return { ...mmkv, createMMKV, stores };
});
