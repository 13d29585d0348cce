// The look that offers, vouchers and statements share. All wording arrives in `content`.
#let content = json(bytes(sys.inputs.content))

#let green = rgb("#15803D")
#let tint = rgb("#DCFCE7")
#let ink = rgb("#111827")
#let muted = rgb("#4B5563")
#let hairline = 0.6pt + rgb("#E5E7EB")
#let shade = rgb("#F9FAFB")
#let red = rgb("#991B1B")

#let latin(body, ..style) = text(lang: "en", dir: ltr, ..style, body)

// A line of text with an optional smaller one under it: a translation, or the Hijri date.
#let captioned(entry, size: 1em, weight: "regular", fill: ink, caption-fill: muted) = {
  text(size: size, weight: weight, fill: fill, entry.text)
  if entry.at("caption", default: none) != none {
    linebreak()
    text(size: 8.5pt, fill: caption-fill, entry.caption)
  }
}

#let masthead = block(width: 100%, fill: green, radius: 8pt, inset: (x: 18pt, y: 14pt), grid(
  columns: (auto, 1fr),
  column-gutter: 24pt,
  align: (start + horizon, end + horizon),
  captioned(content.title, size: 24pt, weight: "bold", fill: white, caption-fill: white),
  captioned(content.reference, size: 13pt, weight: "bold", fill: white, caption-fill: white),
))

#let amount-panel(amount) = block(width: 100%, fill: tint, radius: 8pt, inset: (x: 18pt, y: 12pt), {
  text(size: 10pt, fill: muted, amount.label)
  linebreak()
  text(size: 22pt, weight: "bold", fill: rgb("#166534"), amount.figures)
  linebreak()
  captioned(amount.words, size: 11.5pt)
})

#let facts(rows) = table(
  columns: (27%, 1fr),
  stroke: (_, _) => (bottom: hairline),
  inset: (x: 8pt, y: 6pt),
  align: start + horizon,
  ..rows.map(row => (captioned(row.label, fill: muted), captioned(row.value, weight: "bold"))).flatten(),
)

#let section(title) = block(sticky: true, above: 14pt, below: 6pt, captioned(title, size: 12pt, weight: "bold", fill: green))

// Users' paragraphs, each in its own direction.
#let paragraphs(lines) = for line in lines {
  block(width: 100%, spacing: 4pt, text(lang: line.language, par(line.text)))
}

// Rows under headings that repeat on every page. The last `figures` columns are amounts, and each
// total is a label and an amount.
#let ledger(data, columns: (), figures: 1, inset: 4pt) = {
  let width = data.columns.len()
  let totals = data.at("totals", default: ())
  let cells(row, ..style) = row.map(entry => captioned(entry, ..style))
  let kept(body) = table.cell(breakable: false, body)
  set text(size: 10pt)
  table(
    columns: columns,
    stroke: (_, _) => (bottom: hairline),
    inset: (x: 8pt, y: inset),
    align: (column, _) => horizon + if column >= width - figures { end } else { start },
    fill: (_, row) => if row == 0 or row > data.rows.len() { tint } else if calc.even(row) { shade },
    table.header(..cells(data.columns, weight: "bold")),
    ..data.rows.map(cells).flatten().map(kept),
    ..if totals.len() > 0 {
      (table.footer(repeat: false, ..totals.map(((name, amount)) => (
        table.cell(colspan: width - 1, captioned(name, weight: "bold")),
        captioned(amount, weight: "bold"),
      )).flatten()),)
    },
  )
}

#let paper(stamp: none, body) = {
  set document(title: content.title.text)
  set text(
    font: "IBM Plex Sans Arabic",
    lang: content.language,
    size: 11pt,
    fill: ink,
    top-edge: 0.95em,
    bottom-edge: -0.35em,
  )
  set par(leading: 0.25em, spacing: 12pt)
  set page(
    paper: "a4",
    margin: (x: 18mm, top: 18mm, bottom: 34mm),
    foreground: stamp,
    footer-descent: 10%,
    footer: {
      line(length: 100%, stroke: hairline)
      v(-6pt)
      grid(
        columns: (1fr, auto),
        column-gutter: 24pt,
        captioned(content.disclaimer, size: 9pt, fill: muted),
        context {
          let pages = counter(page).final().first()
          if pages > 1 { latin(size: 9pt, fill: muted)[#here().page() / #pages] }
        },
      )
    },
  )
  masthead
  body
}
