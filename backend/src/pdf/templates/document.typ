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
    captioned(voided.notice, weight: "bold", fill: red, caption-fill: red),
  )
}
#amount-panel(content.amount)
#facts(content.facts)
