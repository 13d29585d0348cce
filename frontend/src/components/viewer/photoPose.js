// A pose is how a photo sits in its frame: `zoom` (1 fits it), `x` and `y` (from the frame's
// centre, in points) and `turns` (clockwise quarters). A scene is `{photo, frame}`, two sizes.

export const FITTED = { zoom: 1, x: 0, y: 0, turns: 0 };
const CENTRE = { x: 0, y: 0 };

export const clamp = (value, least, most) => Math.min(Math.max(value, least), most);

const turned = ({ width, height }, turns) =>
  turns % 2 ? { width: height, height: width } : { width, height };

/** The scale at which the whole photo shows. */
export function fitScale({ photo, frame }, turns) {
  const { width, height } = turned(photo, turns);
  return Math.min(frame.width / width, frame.height / height);
}

/** The zoom at which the photo is as wide as the frame: far more than 1 for a long screenshot. */
const widthZoom = (scene, turns) =>
  scene.frame.width / (turned(scene.photo, turns).width * fitScale(scene, turns));

/** Keeps the photo's edges from being dragged into the frame. */
export function settle(scene, pose) {
  const { width, height } = turned(scene.photo, pose.turns);
  const scale = fitScale(scene, pose.turns) * pose.zoom;
  const within = (offset, side, frameSide) => {
    const slack = Math.max(0, (side * scale - frameSide) / 2);
    return clamp(offset, -slack, slack);
  };
  return {
    ...pose,
    x: within(pose.x, width, scene.frame.width),
    y: within(pose.y, height, scene.frame.height),
  };
}

/** As wide as the frame, from its top, so that a long screenshot opens readable. */
export const openingPose = (scene) =>
  settle(scene, { ...FITTED, zoom: widthZoom(scene, 0), y: Infinity });

export const moveBy = (scene, pose, { x, y }) =>
  settle(scene, { ...pose, x: pose.x + x, y: pose.y + y });

/** What is under `focus` stays under it. */
export function zoomBy(scene, pose, factor, focus = CENTRE) {
  const zoom = clamp(pose.zoom * factor, 1, 5 * widthZoom(scene, pose.turns));
  const about = (axis) => focus[axis] + ((pose[axis] - focus[axis]) * zoom) / pose.zoom;
  return settle(scene, { ...pose, zoom, x: about('x'), y: about('y') });
}

export function toggleZoom(scene, pose, focus) {
  if (pose.zoom > 1) return { ...FITTED, turns: pose.turns };
  return zoomBy(scene, pose, Math.max(2.5, widthZoom(scene, pose.turns)), focus);
}

export const turnBy = (pose, quarters) => ({ ...FITTED, turns: pose.turns + quarters });
