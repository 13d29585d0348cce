// The look that offers, vouchers and statements share. All wording arrives in `content`.
#let content = json(bytes(sys.inputs.content))

#let green = rgb("#15803D")
#let deep-green = rgb("#166534")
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

#let masthead(padding) = block(width: 100%, fill: green, radius: 8pt, inset: (x: 18pt, y: padding), grid(
  columns: (auto, 1fr),
  column-gutter: 24pt,
  align: (start + horizon, end + horizon),
  captioned(content.title, size: 24pt, weight: "bold", fill: white, caption-fill: white),
  captioned(content.reference, size: 13pt, weight: "bold", fill: white, caption-fill: white),
))

#let amount-panel(amount) = block(width: 100%, fill: tint, radius: 8pt, inset: (x: 18pt, y: 12pt), {
  text(size: 10pt, fill: muted, amount.label)
  linebreak()
  text(size: 22pt, weight: "bold", fill: deep-green, amount.figures)
  linebreak()
  captioned(amount.words, size: 11.5pt)
})

#let facts(rows) = table(
  columns: (27%, 1fr),
  stroke: (_, _) => (bottom: hairline),
  inset: (x: 8pt, y: 5pt),
  align: start + horizon,
  ..rows.map(row => (captioned(row.label, fill: muted), captioned(row.value, weight: "bold"))).flatten(),
)

// A small label over its value.
#let fact(entry, ..style) = {
  text(size: 8.5pt, fill: muted, entry.label)
  linebreak()
  captioned(entry.value, weight: "bold", ..style)
}

#let section(title) = block(sticky: true, above: 10pt, below: 4pt, captioned(title, size: 12pt, weight: "bold", fill: green))

// Users' paragraphs, each in its own direction.
#let paragraphs(lines) = for line in lines {
  block(width: 100%, spacing: 4pt, text(lang: line.language, par(line.text)))
}

// Rows under headings that repeat on every page. The last `figures` columns are amounts, and a
// total is a label followed by those.
#let ledger(data, columns: (), figures: 1) = {
  let words = data.columns.len() - figures
  let bold = captioned.with(weight: "bold")
  let footer = if "total" in data {
    let (name, ..amounts) = data.total
    (table.footer(repeat: false, table.cell(colspan: words, bold(name)), ..amounts.map(bold)),)
  }
  set text(size: 9.5pt)
  set table.cell(breakable: false)
  table(
    columns: columns,
    stroke: (_, _) => (bottom: hairline),
    // A year of monthly rows has to leave room for the rest of the page.
    inset: (x: if figures > 1 { 5pt } else { 8pt }, y: if data.rows.len() > 6 { 2.2pt } else { 4.5pt }),
    // Amounts line up on their decimals in either direction.
    align: (column, _) => horizon + if column >= words { right } else { start },
    fill: (_, row) => if row == 0 or row > data.rows.len() { tint } else if calc.even(row) { shade },
    table.header(..data.columns.map(bold)),
    ..data.rows.flatten().map(captioned),
    ..footer,
  )
}

#let paper(stamp: none, compact: false, body) = {
  set document(title: content.title.text)
  set text(
    font: "IBM Plex Sans Arabic",
    lang: content.language,
    size: if compact { 10.5pt } else { 11pt },
    fill: ink,
    top-edge: 0.95em,
    bottom-edge: -0.35em,
  )
  set par(leading: 0.25em, spacing: 11pt)
  set page(
    paper: "a4",
    margin: (x: 18mm, top: 16mm, bottom: if compact { 22mm } else { 32mm }),
    foreground: stamp,
    // A later page may be seen apart from the first.
    header: context if here().page() > 1 {
      set text(size: 9pt, fill: muted)
      grid(columns: (auto, 1fr), align: (start, end), content.title.text, content.reference.text)
    },
    footer-descent: 10%,
    footer: {
      block(below: 5pt, line(length: 100%, stroke: hairline))
      grid(
        columns: (1fr, auto),
        column-gutter: 24pt,
        captioned(content.disclaimer, size: if compact { 8pt } else { 9pt }, fill: muted),
        context {
          let pages = counter(page).final().first()
          if pages > 1 { latin(size: 9pt, fill: muted)[#here().page() / #pages] }
        },
      )
    },
  )
  masthead(if compact { 7pt } else { 14pt })
  body
}
