import { gridFields } from '../../rules/garments';
import { showGarment, showLongDay, showOrderNo } from '../../utils/show';
import { showField, showStyles, showValueOf } from '../../utils/showMeasurements';
import { html } from './html';
import { typedHtml } from './page';

/** What the cutter needs, in words. It has no price and no phone. */
export function cuttingFacts({ t, language }, order) {
  const { measurementSnapshot: copy } = order;
  return {
    number: showOrderNo(order.orderNo),
    name: order.customerName,
    bookNo: order.bookNo && t('customer.numbered', order),
    items: t('order.items', {
      quantity: order.quantity,
      garment: showGarment(language, order.garmentLabel),
    }),
    day: showLongDay(t, order.deliveryDate),
    unit: copy && t(`units.${copy.unit}`),
    cells: copy
      ? gridFields(copy).map((field) => ({
          label: showField(t, field),
          value: showValueOf(copy, field),
          isBlank: !(field in copy.values),
        }))
      : [],
    remarks: [showStyles(t, order.styles), copy?.notes, order.notes].filter(Boolean),
  };
}

export function cuttingText(context, order) {
  const { number, name, bookNo, items, day, unit, cells, remarks } = cuttingFacts(context, order);
  const numbers = cells
    .filter(({ isBlank }) => !isBlank)
    .map(({ label, value }) => `${label}: ${value}`);
  return [
    context.t('order.name', { number, customer: name }),
    bookNo,
    items,
    day,
    unit,
    ...numbers,
    ...remarks,
  ]
    .filter(Boolean)
    .join('\n');
}

export function cuttingSlip(context, order, photoUrl) {
  const { number, name, bookNo, items, day, unit, cells, remarks } = cuttingFacts(context, order);
  return html`<div class="slip">
    <div class="ends">
      <bdi dir="ltr" class="large">${number}</bdi> <span class="medium">${typedHtml(name)}</span>
    </div>
    <div class="ends"><b>${typedHtml(items)}</b> <b>${day}</b></div>
    <div class="ends"><span>${unit}</span> <span>${bookNo}</span></div>
    <div class="grid">
      ${cells.map(
        ({ label, value }) =>
          html`<div>
            <p>${typedHtml(label)}</p>
            <p class="large" dir="ltr">${value}</p>
          </div>`,
      )}
    </div>
    ${remarks.map((remark) => html`<p>${typedHtml(remark)}</p>`)}
    ${photoUrl ? html`<img src="${photoUrl}" />` : ''}
  </div>`;
}
