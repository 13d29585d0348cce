#import "paper.typ": *
#show: paper.with(compact: true)

#text(size: 12pt, weight: "bold", content.greeting) \
#content.opening

#block(width: 100%, fill: tint, radius: 8pt, inset: (x: 14pt, y: 8pt), breakable: false, {
  grid(
    columns: (1fr, 1fr),
    column-gutter: 16pt,
    fact(content.unit, size: 13pt),
    fact(content.rent, size: 13pt, fill: deep-green),
  )
  block(spacing: 5pt, line(length: 100%, stroke: 0.6pt + green.transparentize(70%)))
  let figures = content.figures.map(fact)
  if figures.len() == 2 {
    grid(columns: (1fr, 1fr), column-gutter: 16pt, ..figures)
  } else {
    grid(columns: ((auto,) * figures.len()).intersperse(1fr), ..figures.intersperse([]))
  }
})

#let payments = content.payments
#ledger(payments, columns: (auto, ..payments.columns.slice(2).map(_ => 1fr), auto))

#if content.terms.paragraphs.len() > 0 {
  section(content.terms.title)
  paragraphs(content.terms.paragraphs)
}

#let sender = content.sender
#let acceptance = content.acceptance
#let blank(label) = [#text(size: 9pt, fill: muted, label) #box(width: 1fr, line(length: 100%, stroke: 0.5pt + muted))]
#block(breakable: false, above: 10pt, {
  strong(content.validity)
  grid(
    columns: (1fr, 1.15fr),
    column-gutter: 20pt,
    pad(top: 6pt, {
      sender.regards
      linebreak()
      [#text(fill: muted)[#sender.role:] #strong(sender.name)]
      if sender.contact != none { linebreak() + sender.contact }
    }),
    block(width: 100%, stroke: 0.8pt + green, radius: 8pt, inset: (x: 12pt, y: 6pt), {
      text(weight: "bold", fill: green, acceptance.title)
      linebreak()
      acceptance.name
      block(above: 14pt, grid(columns: (1.4fr, 1fr), column-gutter: 10pt, ..acceptance.blanks.map(blank)))
    }),
  )
})
