/** What "Try an example" loads: nesting, a list, a decimal and a missing key. */
export const EXAMPLE = `{
  "id": 7,
  "total": 40.0,
  "paid": true,
  "ship_to": { "city": "Oslo" },
  "line_items": [
    { "sku": "a1", "note": "Gift" },
    { "sku": "b2" }
  ]
}`;
