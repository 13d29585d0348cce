import { useEffect, useMemo, useState } from 'react';
import { Animated } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { fitScale, moveBy, openingPose, settle, toggleZoom, turnBy, zoomBy } from './photoPose';

const QUARTER = Math.PI / 2;

function createDriver(scene, onZoomed) {
  let pose = openingPose(scene());
  const targets = ({ x, y, zoom, turns }) => ({
    x,
    y,
    turns,
    scale: fitScale(scene(), turns) * zoom,
  });
  const values = Object.fromEntries(
    Object.entries(targets(pose)).map(([name, value]) => [name, new Animated.Value(value)]),
  );

  function show(next, animated) {
    pose = next;
    for (const [name, toValue] of Object.entries(targets(pose))) {
      if (animated)
        Animated.timing(values[name], { toValue, duration: 180, useNativeDriver: false }).start();
      else values[name].setValue(toValue);
    }
    onZoomed(pose.zoom > 1);
  }

  const fromCentre = (x, y) => ({
    x: x - scene().frame.width / 2,
    y: y - scene().frame.height / 2,
  });

  return {
    transform: [
      { translateX: values.x },
      { translateY: values.y },
      { scale: values.scale },
      { rotate: values.turns.interpolate({ inputRange: [0, 4], outputRange: ['0deg', '360deg'] }) },
    ],
    refit: () => show(settle(scene(), pose)),
    zoomBy: (factor) => show(zoomBy(scene(), pose, factor), true),
    turnBy: (quarters) => quarters && show(turnBy(pose, quarters), true),
    drag: ({ changeX, changeY }) => show(moveBy(scene(), pose, { x: changeX, y: changeY })),
    pinch: ({ scaleChange, focalX, focalY }) =>
      show(zoomBy(scene(), pose, scaleChange, fromCentre(focalX, focalY))),
    doubleTap: ({ x, y }) => show(toggleZoom(scene(), pose, fromCentre(x, y)), true),
  };
}

/** The `gesture` for a photo's frame, the `transform` that it drives, and the same for buttons. */
export function usePhotoPose(scene) {
  const [zoomed, setZoomed] = useState(false);
  const [latest] = useState({ scene });
  const [driver] = useState(() => createDriver(() => latest.scene, setZoomed));

  useEffect(() => {
    latest.scene = scene;
    driver.refit();
  }, [scene, latest, driver]);

  const gesture = useMemo(
    () =>
      Gesture.Simultaneous(
        Gesture.Pinch().withTestId('photo-pinch').runOnJS(true).onChange(driver.pinch),
        // While the whole photo shows, a drag is the system's swipe back.
        Gesture.Pan().runOnJS(true).enabled(zoomed).averageTouches(true).onChange(driver.drag),
        Gesture.Tap().runOnJS(true).numberOfTaps(2).maxDistance(24).onStart(driver.doubleTap),
        Gesture.Rotation()
          .runOnJS(true)
          .onEnd(({ rotation }) => driver.turnBy(Math.round(rotation / QUARTER))),
      ),
    [driver, zoomed],
  );

  return { ...driver, gesture };
}
