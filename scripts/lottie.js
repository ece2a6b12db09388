// Builders that give the abbreviated keys of the Lottie JSON format readable names.
const SHAPE_LAYER_TYPE = 4;
const ROUND_LINE_STYLE = 2;
const EASE_OUT = { o: { x: 0.2, y: 0.7 }, i: { x: 0.4, y: 1 } };

function createConstant(value) {
  return { a: 0, k: value };
}

/** Returns a property that eases out between `keyframes`, a list of { frame, value }. */
function createKeyframes(keyframes) {
  return { a: 1, k: keyframes.map(({ frame, value }) => ({ t: frame, s: value, ...EASE_OUT })) };
}

/** Converts "#RRGGBB" to RGBA channels between 0 and 1. */
function parseColor(hexColor) {
  const channels = hexColor.match(/\w\w/g).map((digits) => parseInt(digits, 16) / 255);

  return [...channels.map((channel) => Number(channel.toFixed(3))), 1];
}

/** Converts absolute cubic curves to a closed path, whose tangents are relative to each vertex. */
function createClosedPath(curves) {
  const bezierPath = { c: true, v: [], i: [], o: [] };

  curves.forEach(([, , incomingX, incomingY, x, y], index) => {
    const [outgoingX, outgoingY] = curves[(index + 1) % curves.length];
    bezierPath.v.push([x, y]);
    bezierPath.i.push([incomingX - x, incomingY - y]);
    bezierPath.o.push([outgoingX - x, outgoingY - y]);
  });

  return bezierPath;
}

function createFilledPath({ curves, fillColor, strokeColor, strokeWidth }) {
  return [
    { ty: "sh", ks: createConstant(createClosedPath(curves)) },
    {
      ty: "st",
      c: createConstant(parseColor(strokeColor)),
      o: createConstant(100),
      w: createConstant(strokeWidth),
      lc: ROUND_LINE_STYLE,
      lj: ROUND_LINE_STYLE,
    },
    { ty: "fl", c: createConstant(parseColor(fillColor)), o: createConstant(100) },
  ];
}

function createLayer({ anchor, endFrame, opacity, position, rotation, scale, shapes }) {
  return {
    ty: SHAPE_LAYER_TYPE,
    ip: 0,
    op: endFrame,
    st: 0,
    ks: { a: createConstant(anchor), o: opacity, p: position, r: rotation, s: scale },
    shapes,
  };
}

function createAnimation({ frameCount, frameRate, layers, name, size }) {
  return {
    v: "5.7.0",
    nm: name,
    fr: frameRate,
    ip: 0,
    op: frameCount,
    w: size,
    h: size,
    assets: [],
    layers: layers.map((layer, index) => ({ ind: index + 1, nm: `Layer ${index + 1}`, ...layer })),
  };
}

module.exports = { createAnimation, createFilledPath, createKeyframes, createLayer };
