import { formatNumber } from '../../src/domain/numbers/formatNumber';
import type { Photo } from '../../src/services/Photo';
import type { NumberRegion } from '../../src/services/RecognitionService';

const WIDTH = 750;
const HEIGHT = 1000;
const FONT_SIZE = 46;
const LABEL_X = 135;
const AMOUNT_END_X = 615;
const LINES = [
  { label: 'Subtotal', number: '1087.61', y: 440 },
  { label: 'Tax', number: '163.14', y: 540 },
  { label: 'TOTAL', number: '1250.75', y: 660 },
];

/** Draws a receipt on a table, and returns the photo with the box of each amount. */
export function createSampleReceipt(): { photo: Photo; regions: NumberRegion[] } {
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  context.fillStyle = '#4A4237';
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.fillStyle = '#FBFAF5';
  context.fillRect(95, 220, 560, 560);
  context.fillStyle = '#151A2D';
  context.font = `${FONT_SIZE}px monospace`;
  context.textBaseline = 'top';
  context.fillText('RECEIPT', 280, 300);

  const regions = LINES.map(({ label, number, y }) => {
    const amount = formatNumber(number, 'dot');
    const { width } = context.measureText(amount);
    const x = AMOUNT_END_X - width;
    context.fillText(label, LABEL_X, y);
    context.fillText(amount, x, y);
    return {
      number,
      x: x / WIDTH,
      y: y / HEIGHT,
      width: width / WIDTH,
      height: FONT_SIZE / HEIGHT,
    };
  });
  const [, base64 = ''] = canvas.toDataURL('image/jpeg').split(',');
  return { photo: { base64, width: WIDTH, height: HEIGHT }, regions };
}
