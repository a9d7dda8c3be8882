import {
  getLabelLayout,
  MAX_LABEL_COPIES,
  MAX_LABELS,
  MAX_TOTE_NUMBER,
} from '@shelfhand/domain/labels.js';

const COPIES_FIELD = { name: 'copies', label: 'Copies of each', max: MAX_LABEL_COPIES };

export const LABEL_KINDS = {
  items: { title: 'Item labels', fields: [COPIES_FIELD] },
  locations: { title: 'Location labels', fields: [COPIES_FIELD] },
  'reusable-totes': {
    title: 'Reusable tote labels',
    fields: [
      { name: 'firstNumber', label: 'First tote number', max: MAX_TOTE_NUMBER },
      { name: 'count', label: 'How many', max: MAX_LABELS },
    ],
  },
  'order-tote': { title: 'Tote label', fields: [{ ...COPIES_FIELD, label: 'Copies' }] },
  parcels: { title: 'Parcel labels', fields: [COPIES_FIELD] },
};

export const INITIAL_TEXTS = { copies: '1', startPosition: '1', firstNumber: '1', count: '12' };

/** Lists the number fields of `kind` on `paper`, each with its `text`, `value` and `error`. */
export function listLabelFields(kind, paper, texts) {
  const boxCount = getLabelLayout(kind, paper).boxes.length;
  const startField = { name: 'startPosition', label: 'Start at label', max: boxCount };
  return LABEL_KINDS[kind].fields.concat(boxCount > 1 ? startField : []).map(field => {
    const text = texts[field.name];
    const value = Number(text);
    const isValid = Number.isInteger(value) && value >= 1 && value <= field.max;
    return { ...field, text, value, error: isValid ? null : `Enter 1 to ${field.max}.` };
  });
}

export function describeLabelStock(kind, paper) {
  const { boxes, product } = getLabelLayout(kind, paper);
  const size = `${Math.round(boxes[0].width)} × ${Math.round(boxes[0].height)} mm`;
  const stock = product ? `${boxes.length} a sheet, ${size} (Avery ${product})` : size;
  return `${stock}. Print at actual size.`;
}
