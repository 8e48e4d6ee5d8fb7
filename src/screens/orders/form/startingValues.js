import { pick } from '../../../utils/collections';
import { showGarment } from '../../../utils/show';

/** A null `customerId`, `price` or `styles` follows the slip, the usual rate or the measurements. */
export const blankLine = (key) => ({
  key,
  customerId: null,
  garment: '',
  quantity: '1',
  price: null,
  measurements: 'matching',
  styles: null,
  notes: '',
  photoUri: null,
});

const lineLike = (order, key, language) => ({
  ...blankLine(key),
  garment: showGarment(language, order.garmentLabel),
  quantity: String(order.quantity),
  notes: order.notes ?? '',
});

/** A null `orderDate` follows the clock. */
const blankSlip = (customerId, lines) => ({
  customerId,
  orderDate: null,
  deliveryDate: '',
  advance: '',
  lines,
});

const asText = (amount) => (amount > 0 ? String(amount) : '');

function editing(order, language) {
  const line = {
    ...lineLike(order, 0, language),
    price: asText(order.totalPrice),
    measurements: 'keep',
    photoUri: order.photoUri,
  };
  return {
    ...blankSlip(order.customerId, [line]),
    ...pick(order, ['orderDate', 'deliveryDate']),
    advance: asText(order.advance),
    ...(order.piecesTaken > 0 && { piecesTaken: String(order.piecesTaken) }),
    // Left out otherwise, so that a draft cannot move an order that has moved since.
    ...(order.status === 'delivered' && { status: order.status }),
  };
}

/** With today's measurements and rate, or the old price where the garment has no rate. */
function repeating(orders, { language, garmentTypes }) {
  const { customerId } = orders[0];
  const lines = orders.map((order, key) => {
    const type = garmentTypes.find(({ id }) => id === order.garmentTypeId);
    return {
      ...lineLike({ ...order, garmentLabel: type?.name ?? order.garmentLabel }, key, language),
      customerId: order.customerId === customerId ? null : order.customerId,
      price: type?.lastPrice ? null : asText(order.totalPrice + order.discount),
      measurements:
        order.sourceTypeId && order.sourceTypeId !== order.garmentTypeId
          ? order.sourceTypeId
          : 'matching',
      styles: order.styles.length > 0 ? order.styles : null,
    };
  });
  return blankSlip(customerId, lines);
}

const altering = (order, language) =>
  blankSlip(order.customerId, [
    {
      ...lineLike(order, 0, language),
      quantity: '1',
      notes: '',
      price: '',
      measurements: 'keep',
      altersId: order.id,
    },
  ]);

/** What the order form opens with. */
export function startingValues(
  { edited, altered, repeated, garmentTypes },
  { customerId = null, language },
) {
  if (edited) return editing(edited, language);
  if (altered) return altering(altered, language);
  return repeated
    ? repeating(repeated, { language, garmentTypes })
    : blankSlip(customerId, [blankLine(0)]);
}
