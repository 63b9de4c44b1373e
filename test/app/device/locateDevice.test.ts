import Geolocation from '@react-native-community/geolocation';
import { locateDevice } from '@services/device/locateDevice';

const getCurrentPosition = Geolocation.getCurrentPosition as jest.Mock;

test('a fix gives only its latitude and longitude', async () => {
  getCurrentPosition.mockImplementationOnce(onPosition =>
    onPosition({
      coords: { latitude: 48.137, longitude: 11.575, altitude: 520 },
    }),
  );
  expect(await locateDevice()).toEqual({ lat: 48.137, lng: 11.575 });
});

test.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'unavailable'],
])('error code %i gives "%s"', async (code, expected) => {
  getCurrentPosition.mockImplementationOnce((_, onError) => onError({ code }));
  expect(await locateDevice()).toBe(expected);
});
