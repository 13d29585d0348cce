#import "paper.typ": *

#let voided = content.voided
#show: paper.with(stamp: if voided != none {
  let faint = red.transparentize(78%)
  place(center + horizon, dy: -4%, rotate(-24deg, box(
    stroke: 5pt + faint,
    radius: 14pt,
    inset: (x: 36pt, y: 14pt),
    text(size: 72pt, weight: "bold", fill: faint, voided.stamp),
  )))
})

#if voided != none {
  block(
    width: 100%,
    fill: rgb("#FEE2E2"),
    radius: 8pt,
    inset: (x: 18pt, y: 10pt),
    {
      captioned(voided.notice, weight: "bold", fill: red, caption-fill: red)
      set text(size: 10pt, fill: red)
      paragraphs(voided.reason)
    },
  )
}
#amount-panel(content.amount)
#facts(content.facts)

#if content.description.paragraphs.len() > 0 {
  section(content.description.title)
  paragraphs(content.description.paragraphs)
}
#if content.lines != none {
  let units = if content.lines.columns.len() > 4 { (0.6fr,) }
  ledger(content.lines, columns: (auto, 1fr, ..units, auto, auto))
}
#if content.waiver != none { block(inset: (x: 8pt), captioned(content.waiver, size: 10pt)) }
