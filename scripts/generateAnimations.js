// Writes the check-in bursts to assets/animations/. Run `node scripts/generateAnimations.js`.
const fs = require("node:fs");
const path = require("node:path");

const { ROOT_DIRECTORY } = require("./directories");
const { createAnimation, createFilledPath, createKeyframes, createLayer } = require("./lottie");

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, "assets", "animations");
const CANVAS_SIZE = 240;
const FRAME_RATE = 60;
const FRAME_COUNT = 50;
const PARTICLES_PER_RING = 8;
const START_RADIUS = 6;

// A cream outline keeps a particle visible over a button of its own colour.
const OUTLINE = { strokeColor: "#F6F4EE", strokeWidth: 1.2 };

const RINGS = [
  { angleOffset: 10, endRadius: 98, scale: 115, spinAngle: 40, startFrame: 0 },
  { angleOffset: 32.5, endRadius: 64, scale: 85, spinAngle: -50, startFrame: 4 },
];

// Each curve is an absolute cubic Bézier segment, as in an SVG "C" command. `tipAngle` is the
// direction in which the unrotated shape points, in degrees clockwise from the x axis.
const PARTICLES = {
  "leaf-burst": {
    center: [10, -7.5],
    colors: ["#63A877", "#2F7250", "#86CB9C", "#DDEDDF"],
    curves: [
      [1, -10, 9, -16, 20, -15],
      [20, -5, 12, 2, 0, 0],
    ],
    tipAngle: -37,
  },
  "petal-burst": {
    center: [0, -12],
    colors: ["#EDA93F", "#B0621A", "#F0BE70", "#FBEBCF"],
    curves: [
      [-8, -8, -10, -22, 0, -22],
      [10, -22, 8, -8, 0, 0],
    ],
    tipAngle: -90,
  },
};

function calculatePosition(angle, radius) {
  const radians = (angle * Math.PI) / 180;

  return [Math.cos(radians), Math.sin(radians)].map((component) =>
    Math.round(CANVAS_SIZE / 2 + radius * component)
  );
}

function createParticleLayer(particle, ring, index) {
  const angle = ring.angleOffset + (360 * index) / PARTICLES_PER_RING;
  const rotation = angle - particle.tipAngle;
  const fillColor = particle.colors[index % particle.colors.length];

  return createLayer({
    anchor: particle.center,
    endFrame: FRAME_COUNT,
    opacity: createKeyframes([
      { frame: ring.startFrame, value: [0] },
      { frame: ring.startFrame + 4, value: [100] },
      { frame: FRAME_COUNT - 16, value: [100] },
      { frame: FRAME_COUNT - 1, value: [0] },
    ]),
    position: createKeyframes([
      { frame: ring.startFrame, value: calculatePosition(angle, START_RADIUS) },
      { frame: FRAME_COUNT, value: calculatePosition(angle, ring.endRadius) },
    ]),
    rotation: createKeyframes([
      { frame: ring.startFrame, value: [rotation] },
      { frame: FRAME_COUNT, value: [rotation + ring.spinAngle] },
    ]),
    scale: createKeyframes([
      { frame: ring.startFrame, value: [20, 20, 100] },
      { frame: ring.startFrame + 18, value: [ring.scale, ring.scale, 100] },
    ]),
    shapes: createFilledPath({ curves: particle.curves, fillColor, ...OUTLINE }),
  });
}

function createBurst(name, particle) {
  const layers = RINGS.flatMap((ring) =>
    Array.from({ length: PARTICLES_PER_RING }, (_, index) =>
      createParticleLayer(particle, ring, index)
    )
  );

  return createAnimation({
    frameCount: FRAME_COUNT,
    frameRate: FRAME_RATE,
    layers,
    name,
    size: CANVAS_SIZE,
  });
}

for (const [name, particle] of Object.entries(PARTICLES)) {
  const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.json`);
  fs.writeFileSync(outputPath, `${JSON.stringify(createBurst(name, particle))}\n`);
}
