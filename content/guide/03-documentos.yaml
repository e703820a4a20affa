title: Los documentos del trámite
body: |
  Cada municipalidad tiene su propia lista de papeles. Búscala en su sitio web o pídela con tiempo, para no perder la hora por un certificado.

  ### Lo que tendrás que acreditar

  - **Quién eres y qué edad tienes.** Lleva tu cédula de identidad y fíjate en que esté vigente.
  - **Dónde vives.** Pregunta qué comprobante de residencia aceptan.
  - **Tus estudios.** Pregunta qué certificado sirve para demostrar que terminaste la enseñanza básica.
  - **Si tienes 17 años**, el curso aprobado y la autorización de quien es responsable de ti.

  Para evaluar tu idoneidad moral, la Dirección de Tránsito revisa además dos informes: el de antecedentes, que emite el Registro Civil, y el del Registro Nacional de Conductores.

  ### Qué preguntar antes de ir

  - ¿Hay que reservar hora?
  - ¿Cuánto cuesta y cómo se paga?
  - ¿Los certificados van impresos? ¿Qué tan recientes deben ser?
  - ¿Hay que firmar alguna declaración o llevar un informe médico?
  - Si estudiaste en otro país, ¿qué certificado te piden?

  > Usa esta página como punto de partida. La lista que vale es la de tu municipalidad.
