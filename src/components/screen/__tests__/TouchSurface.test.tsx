import { act, render, screen } from '@testing-library/react-native';

import { TouchSurface } from '../TouchSurface';

it('converts page coordinates to fractions of the surface', () => {
  const onTouches = jest.fn();
  render(
    <TouchSurface label="Surface" onTouches={onTouches}>
      {() => null}
    </TouchSurface>
  );
  const sendEvent = (handlerName, nativeEvent) =>
    act(() => screen.getByLabelText('Surface').props[handlerName]({ nativeEvent }));

  sendEvent('onLayout', { layout: { width: 200, height: 400 } });
  sendEvent('onResponderGrant', { pageX: 34, pageY: 57, locationX: 10, locationY: 10 });
  sendEvent('onResponderMove', { touches: [{ pageX: 124, pageY: 147 }] });

  expect(onTouches).toHaveBeenCalledWith([{ x: 0.5, y: 0.25 }]);
});
