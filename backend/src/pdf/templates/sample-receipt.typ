// A banking app's screenshot, from a bank that doesn't exist.
#let content = json(bytes(sys.inputs.content))
#let navy = rgb("#1E3A5F")
#let muted = rgb("#5B6675")

#set page(width: 360pt, height: auto, margin: 0pt, fill: rgb("#F1F4F8"))
#set text(font: "IBM Plex Sans Arabic", lang: "ar", size: 12pt, top-edge: 0.95em, bottom-edge: -0.35em)
#set par(leading: 0.2em, spacing: 0pt)

#block(width: 100%, fill: navy, inset: 16pt, text(fill: white, grid(
  columns: (1fr, auto),
  align: horizon,
  text(size: 17pt, weight: "bold")[مصرف الواحة], [إيصال تحويل],
)))
#pad(14pt, block(width: 100%, fill: white, radius: 12pt, inset: 16pt, {
  align(center, {
    box(circle(radius: 18pt, fill: rgb("#0F9D76"), place(center + horizon, curve(
      stroke: (paint: white, thickness: 3pt, cap: "round", join: "round"),
      curve.move((0pt, 6pt)),
      curve.line((5pt, 11pt)),
      curve.line((15pt, 0pt)),
    ))))
    linebreak()
    [تم التحويل بنجاح]
    linebreak()
    text(size: 25pt, weight: "bold", fill: navy, content.amount)
  })
  v(8pt)
  table(
    columns: (auto, 1fr),
    stroke: (_, _) => (top: 0.5pt + rgb("#DDE3EA")),
    inset: (x: 0pt, y: 7pt),
    align: (start, end),
    ..content.rows.map(((label, value)) => (text(fill: muted, label), strong(value))).flatten(),
  )
}))
#pad(x: 14pt, bottom: 14pt, align(center, text(size: 9.5pt, fill: muted)[نموذج للتجربة من مصرف وهمي، وليس إيصالًا حقيقيًا]))
