#import "paper.typ": *
#show: paper

#amount-panel(content.amount)
#facts(content.facts)

#let payments = content.payments
#block(sticky: true, above: 18pt, below: 8pt, text(size: 13pt, weight: "bold", fill: green, payments.title))
#table(
  columns: (27%, 1fr, auto),
  stroke: (_, _) => (bottom: hairline),
  inset: (x: 8pt, y: 5pt),
  align: (start, start, end),
  fill: (_, row) => if row == 0 or row > payments.rows.len() { tint } else if calc.even(row) { shade },
  table.header(..payments.columns.map(strong)),
  ..payments.rows.flatten(),
  table.footer(repeat: false, table.cell(colspan: 2, strong(payments.totalLabel)), strong(payments.total)),
)
