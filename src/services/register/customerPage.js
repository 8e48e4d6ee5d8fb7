import { listFamily } from './customers';
import { listMeasurementSets } from './measurementSets';
import { listOwing } from './orderMoney';

/** A customer with their sets, family and balances, and the `lastOrderId` that Order again repeats. */
export async function getCustomerPage(sql, id) {
  const customer = await sql.first(
    `SELECT *, (SELECT id FROM orders WHERE customerId = $id AND altersId IS NULL
                ORDER BY coalesce(slipNo, orderNo) DESC, orderNo LIMIT 1) AS lastOrderId
     FROM customer WHERE id = $id`,
    { id },
  );
  return (
    customer && {
      ...customer,
      sets: await listMeasurementSets(sql, id),
      family: await listFamily(sql, id),
      owing: await listOwing(sql, id),
    }
  );
}
