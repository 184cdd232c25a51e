import {
  createLocalProjection,
  measurePolygonArea,
  type Polygon,
  type Vertex,
} from '@windrow/domain';
import { randomUUID } from 'node:crypto';

import { FARMERS, type DemoFarmer } from './demo-catalog';
import { getNoise } from './noise';

export interface DemoParcel {
  id: string;
  name: string;
  farmer: DemoFarmer;
  geometry: Polygon;
  areaM2: number;
}

/** The centre of the preview's scripted position, which stays inside "Kuyu başı". */
const { unprojectPoint } = createLocalProjection([32.813, 37.601]);
const ROAD_ANGLE_RADIANS = 0.3;

/** Three rows of parcels with a road between each two. Distances are metres from the origin. */
const ROWS = [
  {
    frontY: -165,
    backY: 165,
    borderXs: [-620, -510, -385, -290, -150, 150, 245, 370, 450, 565, 660],
    hasUniformDepth: true,
    names: [
      'Dere tarla',
      'Söğütlü',
      'Yol kenarı',
      'Taşlık',
      'Kuyu başı',
      'Uzun tarla',
      'Harman yeri',
      'Dar evlek',
      'Höyük önü',
      'Kavaklık',
    ],
  },
  {
    frontY: 183,
    backY: 480,
    borderXs: [-680, -540, -440, -270, -180, -50, 70, 165, 320, 430, 590],
    hasUniformDepth: false,
    names: [
      'Kanal boyu',
      'Çayırlık',
      'Büyük tarla',
      'İğdeli',
      'Ağıl yanı',
      'Karatoprak',
      'Pompa önü',
      'Sazlık',
      'Kepir',
      'Köprü başı',
    ],
  },
  {
    frontY: -183,
    backY: -470,
    borderXs: [-560, -450, -300, -205, -40, 65, 200, 290, 440, 545, 700],
    hasUniformDepth: false,
    names: [
      'Değirmen altı',
      'Bağ arası',
      'Çukur tarla',
      'Yoncalık',
      'Kumluk',
      'Armutlu',
      'Çeşme yanı',
      'Göl yeri',
      'Akyer',
      'Mera kıyısı',
    ],
  },
];

function interpolateVertex(start: Vertex, end: Vertex, ratio: number): Vertex {
  return start.map((value, axis) => value + (end[axis] - value) * ratio);
}

/** `x` runs along the curved roads and `y` across them. */
function convertRoadPoint(x: number, y: number): Vertex {
  const curvedY = y + 45 * Math.sin(x / 380);
  const [cosine, sine] = [Math.cos(ROAD_ANGLE_RADIANS), Math.sin(ROAD_ANGLE_RADIANS)];
  return unprojectPoint({ x: x * cosine - curvedY * sine, y: x * sine + curvedY * cosine });
}

function buildGeometry(row: (typeof ROWS)[number], index: number): Polygon {
  const [westX, eastX] = row.borderXs.slice(index);
  const middleX = (westX + eastX) / 2;
  const depthRatio = row.hasUniformDepth ? 1 : 0.8 + 0.2 * getNoise(middleX);
  const getVertex = (x: number, ratio: number): Vertex =>
    interpolateVertex(
      convertRoadPoint(x, row.frontY),
      convertRoadPoint(x + 19 * getNoise(x), row.backY),
      ratio,
    );
  const ring = [
    ...[westX, middleX, eastX].map((x) => getVertex(x, 0)),
    ...[eastX, middleX, westX].map((x) =>
      getVertex(x, row.hasUniformDepth ? depthRatio : depthRatio + 0.06 * getNoise(x + index)),
    ),
  ];
  return { type: 'Polygon', coordinates: [[...ring, ring[0]]] };
}

/** Each farmer owns pairs of neighbours, so that there are parcels to merge. */
export const PARCELS: DemoParcel[] = ROWS.flatMap((row) =>
  row.names.map((name, index) => ({ name, geometry: buildGeometry(row, index) })),
).map((parcel, index) => ({
  ...parcel,
  id: randomUUID(),
  farmer: FARMERS[Math.floor(index / 2) % FARMERS.length],
  areaM2: measurePolygonArea(parcel.geometry),
}));
