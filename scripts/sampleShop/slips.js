/** An order form as the screen fills it. Whatever is not the slip's goes into its one line. */
function slipOf({
  customerId,
  orderDate,
  deliveryDate,
  advance,
  status,
  piecesTaken,
  lines,
  ...line
}) {
  const usual = { quantity: 1, price: '', measurements: 'matching', styles: null, ...line };
  return {
    customerId,
    orderDate,
    deliveryDate,
    advance,
    status,
    piecesTaken,
    lines: (lines ?? [{}]).map((own) => ({ ...usual, ...own })),
  };
}

/** A hand-over of one order, with `amount` received. */
const handOverOf = (id, amount = 0, share = amount ? 'part' : 'nothing') => ({
  lines: [{ id }],
  share,
  amount,
});

module.exports = { handOverOf, slipOf };
