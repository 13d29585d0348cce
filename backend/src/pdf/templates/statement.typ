#import "paper.typ": *
#show: paper.with(compact: true)

#grid(columns: (1fr, 1fr), column-gutter: 16pt, row-gutter: 8pt, inset: (x: 5pt), ..content.facts.map(fact))
#amount-panel(content.closing)
#block(inset: (x: 5pt), text(size: 9pt, fill: muted, content.notes.join(linebreak())))

// Set widths spare a long table from being measured cell by cell. No figure outgrows the totals.
#let date-width = 106pt
#if content.lines.rows.len() > 0 {
  context {
    let width(cell) = measure(text(size: 9.5pt, weight: "bold", cell.text)).width
    let figures = 15pt + calc.max(36pt, ..content.lines.total.slice(1).map(width))
    ledger(content.lines, columns: (date-width, 1fr, figures, figures, figures), figures: 3)
  }
}

#if content.waiting.rows.len() > 0 {
  section(content.waiting.title)
  ledger(content.waiting, columns: (date-width, 1fr, auto))
}
