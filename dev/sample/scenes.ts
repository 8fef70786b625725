import { blob, block, dabs, jitter, shape, stroke, times, type Scene } from './brushes';

const LEAVES = ['#4d7350', '#5f8a5a', '#7aa068'];
const SWEET_PEAS = ['#e59ab0', '#b48ac4', '#f7e3e6', '#cf6687', '#f1bcc8'];

const cloud = (x: number, y: number): string =>
  `<g opacity="0.6">${blob('#fffaf0', x, y, 80, 14)}${blob('#fffaf0', x - 14, y - 14, 40, 18)}${blob('#fffaf0', x + 26, y - 9, 30, 13)}</g>`;
const gull = (x: number, y: number): string => stroke('#6b6672', 2, `M${x} ${y}q9 -9 16 1q8 -10 17 -3`);

function cottage(index: number): string {
  const [row, place] = [Math.floor(index / 6), index % 6];
  const [x, y] = [place * (44 + row * 8) - 10, 250 + row * 38 + jitter(index) * 12 + (2 - row) * place * 3];
  const wall = ['#f3e8d4', '#dcc3a0', '#e9d6c4'][(index + row) % 3] as string;
  const windows = times(2, (each) => block('#5d6470', x + 9 + each * 20, y + 9, 8, 11));
  return block(wall, x, y, 48, 390 - y) + shape('#b5624a', `M${x - 3} ${y + 1}l9 -18h36l9 18z`) + windows;
}

export const SCENES = {
  portrait: {
    size: [600, 750],
    sky: ['#b9cdc4', '#efe4c6'],
    layers: [
      dabs(['#a3b98f', '#b3c49b', '#93ad84'], [300, 620, 380, 170], 140, 42),
      dabs(SWEET_PEAS, [300, 540, 330, 90], 60, 8),
      shape('#3f5c4f', 'M60 750c0-140 40-205 165-235h150c125 30 165 95 165 235z'),
      shape('#dfe6ea', 'M232 500h136l-68 170z') + shape('#d6a383', 'M250 440h100v70l-50 48l-50-48z'),
      shape('#f6f3ec', 'M246 490l54 68l-42 30l-34-70zM354 490l-54 68l42 30l34-70z'),
      stroke('#33493f', 5, 'M226 520l74 152l74-152M300 672v80') + blob('#c9ac7a', 314, 700, 6),
      blob('#dfad8d', 190, 345, 17, 30) +
        blob('#dfad8d', 410, 345, 17, 30) +
        blob('#e4e0d8', 300, 280, 118, 62),
      blob('#ebbf9f', 300, 340, 106, 142) +
        blob('#e6a88e', 240, 378, 24, 17) +
        blob('#e6a88e', 360, 378, 24, 17),
      stroke('#5a4436', 4.5, 'M241 330q14-12 28 0M331 330q14-12 28 0') +
        stroke('#efece6', 9, 'M232 290q22-11 44-3M324 287q22-8 44 3'),
      stroke('#cb9273', 4, 'M286 376q14 13 28 0') + stroke('#a8624f', 4.5, 'M266 422q34 26 68 0'),
      shape('#efece6', 'M250 414q22-30 50-18q28-12 50 18q-26 6-50-2q-24 8-50 2z'),
      stroke(
        '#7a5f3e',
        3,
        'M287 328a32 28 0 1 0 0 1M313 328a32 28 0 1 1 0 1M287 324q13-9 26 0M223 322l-28-8M377 322l28-8',
      ),
      shape('#8a765c', 'M176 262c-14-70 50-104 128-104s134 38 120 104q-124-46-248 0z') +
        shape('#6f5d47', 'M184 260q116-62 232 0q-4 16-22 14q-94-26-188 0q-18 2-22-14z'),
    ],
  },
  allotment: {
    size: [800, 600],
    sky: ['#b7d2d8', '#f7ebc8'],
    layers: [
      blob('#fbf0c4', 390, 150, 46) + cloud(170, 110) + cloud(640, 80),
      shape('#b4c4a2', 'M0 280q180-70 380-10t420-30v360h-800z') +
        dabs(['#86a47c', '#94af84'], [400, 315, 440, 18], 110, 26),
      shape('#9db672', 'M0 335q400-20 800 5v260h-800z'),
      shape('#557a78', 'M560 250l85-62l85 62v140h-170z') +
        times(8, (index) => stroke('#4a6c6a', 1.5, `M561 ${258 + index * 17}h168`)),
      stroke('#4a4038', 11, 'M548 256l97-72l97 72') +
        block('#e9dcc0', 580, 278, 54, 112) +
        block('#f5dd96', 662, 282, 44, 40) +
        stroke('#e9dcc0', 4, 'M684 282v40M662 302h44'),
      shape('#84634a', 'M60 410h500l170 190h-790z'),
      times(3, (index) => {
        const x = 110 + index * 120;
        const canes = stroke('#a98758', 3.5, `M${x - 42} 420l48-215M${x + 42} 420l-48-215M${x} 425v-220`);
        return (
          canes +
          dabs(LEAVES, [x, 375, 40, 46], 70, 9) +
          dabs(LEAVES, [x, 295, 20, 52], 40, 8) +
          dabs(SWEET_PEAS, [x, 330, 30, 78], 26, 5.5)
        );
      }),
      times(21, (index) => {
        const row = Math.floor(index / 7);
        const [x, y, size] = [80 - row * 26 + (index % 7) * (76 + row * 11), 458 + row * 52, 13 + row * 3];
        return (
          blob('#6f523d', x, y + size, size * 2, size / 2) +
          dabs(LEAVES, [x, y, size * 1.2, size / 2], 12, size) +
          blob('#b5cd92', x, y - 3, size * 0.7)
        );
      }),
      stroke('#6b4f36', 6, 'M690 420l-8 80M680 419h20') + shape('#8e979a', 'M666 494l32 3l-4 42l-32-3z'),
    ],
  },
  harbour: {
    size: [840, 560],
    sky: ['#a9b7cf', '#f9d9b0'],
    layers: [
      blob('#fdeec6', 560, 330, 58) + cloud(660, 130) + cloud(380, 90) + gull(470, 190) + gull(525, 160),
      block('#7d9fae', 0, 345, 840, 220) + shape('#6c909f', 'M0 460q420-30 840 10v90h-840z'),
      shape('#7d7480', 'M90 200v-70l10-24l10 24l22-36l22 36l10-24l10 24v20h60v60z') +
        times(3, (index) => block('#cdc7c0', 112 + index * 16, 140, 8, 34)),
      shape('#7e9273', 'M0 190q200-16 270 40t90 160h-360z') + times(18, cottage),
      shape('#6d6259', 'M0 378h400l350-16v14l-350 28h-400z'),
      shape('#f3e8d4', 'M706 366l5-92h16l5 92z') +
        block('#f5d27e', 711, 260, 16, 14) +
        shape('#55505a', 'M705 261l14-14l14 14z'),
      times(22, (index) =>
        stroke(
          '#f7dfb6',
          2.5,
          `M${500 + jitter(index) * 90} ${402 + index * 7}h${14 + jitter(index + 40) * 44}`,
        ),
      ),
      blob('#5c7f8e', 280, 508, 92, 8) +
        block('#f3e8d4', 235, 440, 48, 36) +
        block('#5d6470', 258, 448, 16, 12) +
        stroke('#4a4038', 3, 'M312 472v-84'),
      shape('#a8493d', 'M190 472q100 6 184-12q-10 36-36 46h-130z') +
        stroke('#f3e8d4', 3, 'M196 481q96 4 172-10'),
    ],
  },
  sweetPeas: {
    size: [600, 750],
    sky: ['#c9dde0', '#f4efd6'],
    layers: [
      dabs(['#bccdaa', '#c8d6b3'], [300, 540, 330, 90], 80, 44),
      stroke('#f8f3e8', 22, 'M50 40h500v560h-500zM300 40v560M50 250h500') +
        shape('#e6d8c0', 'M0 0h600v750h-600zM40 30v580h520v-580z'),
      block('#f8f3e8', 0, 600, 600, 86) +
        block('#d3c2a6', 0, 686, 600, 12) +
        blob('#e3d9c6', 290, 660, 110, 12),
      times(13, (index) =>
        stroke(
          '#6c9460',
          3.5,
          `M${300 - index * 5} 645Q270 470 ${140 + index * 22} ${340 + jitter(index) * 40}`,
        ),
      ),
      `<g opacity="0.45">${shape('#9dbfc0', 'M222 480h96v24q20 14 20 40v100q0 16-16 16h-104q-16 0-16-16v-100q0-26 20-40z')}</g>`,
      stroke('#b08d5c', 4, 'M221 500h98M300 500l16 34M300 500l-4 38') +
        dabs(LEAVES, [270, 385, 140, 56], 30, 12),
      dabs(SWEET_PEAS, [270, 315, 150, 100], 150, 18) + dabs(SWEET_PEAS, [140, 655, 36, 8], 3, 10),
      stroke('#41647d', 9, 'M492 596q34 2 26 26t-26 14') +
        shape('#41647d', 'M420 578h76v70q0 14-14 14h-48q-14 0-14-14z') +
        stroke('#f8f3e8', 6, 'M420 602h76M420 626h76'),
    ],
  },
  moor: {
    size: [840, 560],
    sky: ['#b4c6d6', '#f5e6d2'],
    layers: [
      cloud(200, 120) + cloud(590, 80) + cloud(700, 170) + gull(400, 150),
      shape('#b1aec2', 'M0 260q160-70 340-20t500-30v350h-840z') +
        shape('#9a92ad', 'M0 290q260 30 480-20t360 20v270h-840z'),
      shape('#8b9a70', 'M0 330q200-50 440 0t400-10v240h-840z') +
        shape('#7b5f86', 'M0 400q240-70 480-30t360-10v200h-840z'),
      shape('#e2d0ae', 'M300 560c40-80 210-100 170-150q-22-26 20-40h14q-26 16 8 40c60 56-50 90-42 150z'),
      dabs(['#9a72a0', '#b58bb4', '#6a5278', '#77835c'], [130, 490, 200, 80], 420, 8),
      dabs(['#9a72a0', '#b58bb4', '#6a5278', '#77835c'], [720, 480, 180, 90], 420, 8),
      stroke('#3c3a44', 5, 'M466 462v-20M474 462v-20M491 462v-18M498 462v-18') +
        stroke('#3f5c4f', 17, 'M470 438v-18') +
        stroke('#b5524a', 15, 'M494 440v-15'),
      blob('#8a765c', 470, 404, 7.5) + blob('#e4e0d8', 494, 411, 7),
    ],
  },
  cricket: {
    size: [800, 600],
    sky: ['#bcd5dc', '#f8eecb'],
    layers: [
      cloud(600, 110) +
        dabs(['#93ae88', '#a2ba92'], [400, 330, 440, 30], 130, 32) +
        block('#a9c07a', 0, 355, 800, 250),
      block('#f6f0e0', 560, 312, 150, 48) +
        shape('#a55a45', 'M548 314l26-30h122l26 30z') +
        times(5, (index) => block('#5d7068', 572 + index * 27, 326, 17, 22)),
      blob('#c9cc90', 520, 410, 130, 9) +
        times(6, (index) => {
          const [x, y] = [370 + index * 66, 380 + jitter(index) * 36];
          return stroke('#fffaf0', 7, `M${x} ${y}v18`) + blob('#d6a383', x, y - 7, 4);
        }),
      blob('#8aa768', 240, 535, 250, 40) + shape('#6b5240', 'M110 535q24-140 8-300h50q-12 160 18 300z'),
      dabs(LEAVES, [150, 150, 250, 125], 380, 26),
      times(3, (index) => block('#8f6a45', 240, 440 + index * 17, 170, 11)) +
        block('#7a5838', 230, 494, 190, 11) +
        stroke('#5a4330', 8, 'M250 438v104M400 438v104'),
      block('#b5524a', 362, 464, 14, 30) +
        block('#f6f0e0', 362, 457, 14, 8) +
        dabs(['#fffaf0', '#f3d879'], [600, 555, 200, 36], 60, 3),
    ],
  },
} satisfies Record<string, Scene>;
