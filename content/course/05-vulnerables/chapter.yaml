title: Usuarios vulnerables
free: false
summary: |
  Peatones, ciclistas y motociclistas reciben el golpe con su cuerpo. Tú vas protegido, y te toca anticiparte.

  - Un bus o un auto detenido puede **tapar a un peatón**: baja la velocidad.
  - Niñas y niños actúan por impulso. A las personas mayores o con discapacidad, dales **tiempo**.
  - Pasa a **1,5 metros** o más de un ciclista, y no lo adelantes al llegar a un cruce.
  - En una **ciclovía** no puedes circular, detenerte ni estacionar.
  - Busca motos en cada **intersección**. Cerca de animales, nada de bocina, luces ni acelerones.
  - Los **menores de 12 años** viajan atrás, salvo en cabina simple.
  - La silla infantil (SRI) es obligatoria **hasta los 8 años inclusive**, o hasta 135 cm y 33 kg. No usarla es falta **gravísima**.
  - Elige una silla acreditada, instálala según su manual y mantenla **mirando hacia atrás** al menos hasta los 2 años.
