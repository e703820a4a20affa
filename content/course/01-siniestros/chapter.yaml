title: Los siniestros de tránsito
free: true
summary: |
  Un choque casi nunca es mala suerte. Tiene causas conocidas y se repite en los mismos lugares y a las mismas horas. Por eso se llama **siniestro**, y por eso puedes aprender a evitarlo.

  - En más de 9 de cada 10 siniestros hay una **falla humana**. Pesan mucho la imprudencia, el alcohol y desobedecer las señales.
  - En Chile mueren así entre 4 y 5 personas al día, y el costo lo paga toda la sociedad.
  - Se choca más en la **ciudad**, sobre todo en los cruces. Se muere más en la **carretera**.
  - El riesgo sube de noche, de madrugada, los fines de semana y con poco tránsito.
  - De 30 a 50 km/h, el riesgo de que muera un peatón atropellado se multiplica por **ocho**.
  - El **Sistema Seguro** no acepta muertes ni lesiones graves: cuenta con el error humano, respeta los límites del cuerpo, reparte la responsabilidad y suma protecciones.
