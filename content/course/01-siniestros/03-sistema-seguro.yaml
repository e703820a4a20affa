id: t1-sistema-seguro
title: Sistema Seguro
pages:
  - key: vision-cero
    title: El único número aceptable
    body: |
      ¿Cuántas muertes en el tránsito serían aceptables en un año? ¿Mil? ¿Quinientas? Ahora cambia la pregunta: ¿cuántas serían aceptables **en tu familia**?

      ![Una calle con forma de cero rodea a una familia. Al lado dice: cero muertes, cero lesiones graves](c1-vision-cero)

      Esa respuesta es la **Visión Cero**, el nombre con que se conoce en el mundo el enfoque de **Sistema Seguro**. Su punto de partida es ético: **ninguna muerte y ninguna lesión grave** es un precio aceptable por trasladarse.

      Chile tiene una Política Nacional de Seguridad de Tránsito desde 1993. En 2017, con cada vez más autos, motos y bicicletas en las calles, la renovó siguiendo este enfoque.

      Ojo con lo que significa ese cero. El sistema intenta prevenir los siniestros, pero sabe que algunos ocurrirán igual. Lo que no acepta es que alguien muera o quede grave, aunque haya sido por su propia imprudencia. Un auto destrozado del que todos salen caminando es un sistema que funcionó.

      Se apoya en cuatro principios que no se transan:

      1. Las personas se equivocan.
      2. El cuerpo tiene un límite.
      3. La responsabilidad es compartida.
      4. Si una parte falla, las otras protegen.
  - key: errores-y-cuerpo
    title: Nos equivocamos y somos frágiles
    body: |
      ### Errar es humano

      Hasta quien mejor conduce se distrae un segundo o calcula mal una curva. Antes se apostaba todo a corregir a las personas. El Sistema Seguro **da por hecho que los errores seguirán ocurriendo** y diseña vías y vehículos que guíen la conducta y perdonen la equivocación. Si en una curva los autos se salen, no se conforma con pedir más cuidado: cambia la curva o pone una barrera.

      ### El cuerpo tiene un límite

      Los autos han mejorado mucho, pero tus huesos y tus órganos son los mismos de siempre. Resisten un golpe solo hasta cierta fuerza, y ni la experiencia ni un auto moderno cambian eso.

      Por eso la medida de todo el diseño es **lo que aguanta el cuerpo humano**. Si el choque ocurre, su fuerza debe quedar por debajo de ese límite.

      ![Dos barras muestran la fuerza de un golpe. Sin protección supera el límite del cuerpo; con menos velocidad y más protección queda por debajo](c1-limite-del-cuerpo)

      Así se entiende una calle de 30 km/h donde hay mucha gente a pie: si alguien se equivoca, el golpe será uno al que se puede sobrevivir.
  - key: capas
    title: Muchas manos, muchas capas
    body: |
      ### La responsabilidad es compartida

      Que un siniestro no termine en tragedia es tarea de quienes **diseñan, construyen y administran** las vías y los vehículos, de quienes los **usan** y de quienes **atienden a las víctimas** después. La ingeniera, el fabricante, la municipalidad, el equipo de la ambulancia y tú.

      Compartir no es traspasar. Una calle mal diseñada no te libera de conducir bien, y tu error no libera a quien debía arreglarla.

      ### Si una parte falla, las otras protegen

      ![Una persona bajo cuatro arcos que la protegen: conducta, vía, vehículo y rescate](c1-capas)

      Imagina que un conductor pestañea de sueño en la Ruta 68. Falló la conducta. Pero la **vía** tiene una barrera que lo contiene, el **vehículo** lo sujeta con el cinturón y el **rescate** llega a tiempo. Esa noche vuelve a su casa.

      Nadie sabe qué capa fallará mañana. Por eso hay que **fortalecerlas todas**, en vez de apostar por la mejor o de reforzar solo la que más falla.

      > Un auto con muchos airbags o una autopista moderna no son un permiso para relajarte. Las capas se suman, y una de ellas eres tú.
concepts:
  - id: c1-vision-cero
    title: Visión Cero
    rule: Para el Sistema Seguro, o Visión Cero, ninguna muerte ni lesión grave en el tránsito es aceptable.
    source: p. 9
    page: vision-cero
    questions:
      - variation: 1
        text: Chile sigue el enfoque conocido como Visión Cero. ¿Qué declara inaceptable su principio ético?
        answer: Las muertes y las lesiones graves
        wrong:
          - text: El alcohol y las drogas al conducir
            note: Eso recuerda a la Ley Tolerancia Cero, que es otra cosa.
          - text: Los errores y las distracciones
            note: El enfoque da por hecho que las personas se equivocan.
        explanation: La Visión Cero sabe que habrá errores e incluso choques. Lo que no admite es que le cuesten a alguien la vida o la salud.
      - variation: 2
        situation: true
        text: Tu comuna rediseñó tres cruces y un año después publica los resultados. ¿Cuál cumple con la Visión Cero?
        answer: El que tuvo doce choques, todos con daños menores
        wrong:
          - text: El que tuvo dos choques, con un solo herido grave
            note: Son pocos choques, pero una lesión grave es tan inaceptable como una muerte.
          - text: El que tuvo un choque, en que murió el infractor
            note: Ninguna muerte es aceptable, tampoco la de quien cometió la falta.
        explanation: El éxito se mide en personas, no en cantidad de choques. Donde nadie muere ni queda grave, el sistema hizo su trabajo.
      - variation: 3
        situation: true
        text: Oyes en la radio que, con cada vez más autos, «algunas muertes son el precio de moverse». ¿Qué responde a eso el Sistema Seguro?
        answer: Que ese precio nunca es aceptable
        wrong:
          - text: Que es tolerable si la cifra baja año tras año
            note: Bajar es un avance, pero el enfoque no da por tolerable ninguna cifra sobre cero.
          - text: Que lo inaceptable es que mueran inocentes
            note: No distingue entre culpables e inocentes; un error no debe pagarse con la vida.
        explanation: Es un principio ético y no un cálculo. El tránsito debe diseñarse y usarse de modo que nadie muera ni quede gravemente herido.
  - id: c1-errar-es-humano
    title: El error en el Sistema Seguro
    rule: El Sistema Seguro asume que las personas se equivocan y, en vez de confiar en corregirlas, diseña el tránsito contando con esos errores.
    source: p. 9
    page: errores-y-cuerpo
    questions:
      - variation: 1
        text: ¿Qué supone el Sistema Seguro sobre los errores de quienes conducen?
        answer: Que siempre van a existir
        wrong:
          - text: Que se eliminan con buena educación vial
            note: Educar ayuda, pero hasta una persona bien formada se equivoca.
          - text: Que son propios de una minoría imprudente
            note: Equivocarse es humano; también le pasa a quien conduce con prudencia.
        explanation: Su primer principio es que errar es humano. Por eso diseña vías y vehículos que guíen a las personas y perdonen sus fallas.
      - variation: 2
        situation: true
        text: En una curva cerca de tu casa, varios autos se han salido por calcular mal. ¿Qué propuesta refleja mejor el Sistema Seguro?
        answer: Rehacer la curva para que salirse no sea fatal
        wrong:
          - text: Hacer una campaña que enseñe a tomar las curvas
            note: Apuesta a que la gente deje de equivocarse, y tarde o temprano alguien fallará.
          - text: Fiscalizar a diario y multar a quien maneje mal
            note: Sancionar busca corregir a la persona, pero el próximo error seguirá siendo igual de grave.
        explanation: El enfoque cuenta con que alguien volverá a calcular mal. En vez de confiar en corregirlo, reduce el riesgo del lugar.
      - variation: 3
        situation: true
        text: Un vecino te dice que las barreras de la autopista sobrarían si el examen de conducir fuera más exigente. Según el Sistema Seguro, ¿en qué falla su idea?
        answer: En que hasta el conductor más prudente se equivoca
        wrong:
          - text: En que además habría que subir las multas
            note: Ni el examen más duro ni la multa más alta acaban con los errores.
          - text: En que los autos se salen por fallas mecánicas
            note: La mayoría de los siniestros viene de una equivocación, no de un desperfecto.
        explanation: Ninguna preparación vuelve infalible a una persona. La barrera está ahí para el día en que alguien falle.
  - id: c1-limite-del-cuerpo
    title: La medida del diseño seguro
    rule: El cuerpo humano soporta un impacto solo hasta cierto límite, y el sistema debe mantener la fuerza de cualquier choque por debajo de él.
    source: p. 9
    page: errores-y-cuerpo
    questions:
      - variation: 1
        text: En el Sistema Seguro, ¿qué fija el máximo de fuerza que puede admitirse en un choque?
        answer: Lo que resiste el cuerpo de una persona
        wrong:
          - text: Lo que resiste la carrocería del auto
            note: La carrocería puede quedar destruida; lo que importa es la fuerza que llega a las personas.
          - text: Lo que resisten las barreras de la vía
            note: Las barreras son un medio para proteger, no la medida del diseño.
        explanation: Huesos y órganos toleran un golpe hasta cierto punto. Vías, vehículos y velocidades se piensan para no superarlo.
      - variation: 2
        situation: true
        text: Tu municipalidad dejó así una calle que antes era de 50 km/h. Si igual ocurre un atropello, ¿qué principio del Sistema Seguro explica que sea menos grave?
        picture: c1-calle-calmada
        alt: Una calle con el número 30 pintado en la calzada, un auto y personas en un paso de cebra
        answer: El cuerpo tolera un golpe hasta cierta fuerza
        wrong:
          - text: El peatón tiene la preferencia sobre los vehículos
            note: La preferencia es una norma de tránsito; no es uno de los cuatro principios ni suaviza un golpe.
          - text: Cada persona confía en que el resto cumple las normas
            note: Ese es el principio de confianza, que no dice nada sobre la gravedad de un impacto.
        explanation: A 30 km/h la fuerza del atropello suele quedar bajo el límite de lo que el cuerpo resiste. El error ocurre, pero se sobrevive.
      - variation: 3
        situation: true
        text: Un vendedor te asegura que, en un auto tan moderno, se sale ileso de un choque a cualquier velocidad. ¿Por qué no es cierto?
        answer: Porque ningún auto hace más fuerte tu cuerpo
        wrong:
          - text: Porque eso vale solo si chocas con un auto más liviano
            note: Con suficiente velocidad, cualquier choque supera lo que el cuerpo soporta.
          - text: Porque para eso todos deben llevar puesto el cinturón
            note: El cinturón es indispensable, pero ni con él se sale ileso a cualquier velocidad.
        explanation: Un buen auto reduce la fuerza que te llega, pero no sube el límite de tu cuerpo. Con más velocidad, ese límite se supera igual.
  - id: c1-responsabilidad-compartida
    title: Responsables del Sistema Seguro
    rule: La responsabilidad es compartida entre quienes diseñan, construyen, administran y usan vías y vehículos, y quienes atienden a las víctimas.
    source: p. 9
    page: capas
    questions:
      - variation: 1
        situation: true
        text: En tu barrio, un conductor distraído cae a un canal sin barrera y la ambulancia tarda una hora. Para el Sistema Seguro, ¿a quiénes les tocaba evitar que muriera?
        answer: A él, a los encargados de la vía y al servicio de rescate
        wrong:
          - text: A él y a los encargados de la vía, pero no al rescate
            note: Quienes atienden después del siniestro también son parte del sistema.
          - text: Solo a él, que debía ir atento al camino
            note: Su distracción cuenta, pero una barrera o un rescate rápido pudieron salvarlo.
        explanation: Evitar una muerte es tarea de quienes hacen y administran la vía, de quien la usa y de quienes llegan a socorrer.
      - variation: 2
        situation: true
        text: Pasas a diario por un cruce mal diseñado, que la municipalidad no arregla. Según el Sistema Seguro, ¿de quién es la tarea de que ahí nadie salga herido?
        answer: Tuya y de la municipalidad a la vez
        wrong:
          - text: Solo tuya, porque ya conoces el peligro
            note: Debes cuidarte, pero eso no libera a quien administra la vía.
          - text: De la municipalidad, hasta que lo arregle
            note: Un mal diseño no te libera de conducir con cuidado.
        explanation: Compartir la responsabilidad no es traspasarla. Cada parte conserva la suya, aunque la otra falle.
      - variation: 3
        text: ¿Qué papel le da el Sistema Seguro a una empresa que fabrica autos?
        answer: Comparte la tarea de que un choque no mate a nadie
        wrong:
          - text: Responde solo cuando un defecto suyo causa el choque
            note: Su parte va más allá; el auto debe proteger también cuando el error es de quien conduce.
          - text: Traspasa su responsabilidad a quien compra el auto
            note: La responsabilidad de quien usa el vehículo se suma a la del fabricante, no la reemplaza.
        explanation: Quienes diseñan y construyen vehículos son parte del sistema, igual que quienes hacen las vías, las usan o atienden a las víctimas.
  - id: c1-capas-de-proteccion
    title: Cuando una parte falla
    rule: Todas las partes del sistema deben ser fuertes, para que las demás sigan protegiendo cuando una falla.
    source: p. 9
    page: capas
    questions:
      - variation: 1
        situation: true
        text: El conductor que iba delante de ti se durmió, terminó como ves y salió ileso. ¿Cómo evalúa este caso el Sistema Seguro?
        picture: c1-barrera
        alt: Un auto se desvió de su pista y quedó detenido contra una barrera, al borde de un río
        answer: Funcionó, porque una parte cubrió la falla de otra
        wrong:
          - text: Fracasó, porque no logró evitar que hubiera un choque
            note: El sistema cuenta con que habrá choques; fracasa cuando alguien muere o queda grave.
          - text: No le compete, porque la falla fue del conductor
            note: Las personas son parte del sistema, que existe justamente para cubrir sus fallas.
        explanation: Falló la conducta, pero la vía siguió protegiendo. Para eso se refuerzan todas las partes a la vez.
      - variation: 2
        text: Conductas, vías, vehículos y rescate son partes del tránsito. ¿Cuáles pide fortalecer el Sistema Seguro?
        answer: Todas, porque cualquiera de ellas puede fallar
        wrong:
          - text: Las conductas, porque causan casi todos los choques
            note: Por mucho que mejoren, habrá errores, y entonces tienen que proteger las otras partes.
          - text: Las vías, porque protegen a todos por igual
            note: Una buena vía también puede fallar y necesita el respaldo de las demás partes.
        explanation: No se sabe qué parte fallará en el próximo siniestro. Si todas son fuertes, las que quedan siguen protegiendo.
      - variation: 3
        situation: true
        text: Viajas por una autopista con barreras, en un auto con frenado automático y seis airbags. En el Sistema Seguro, ¿para qué sirve tener tantas protecciones juntas?
        answer: Para que quede alguna cuando otra no responda
        wrong:
          - text: Para viajar más rápido con el mismo riesgo
            note: Si gastas en velocidad el margen que te dan, debilitas la capa que depende de ti.
          - text: Para garantizar que no ocurra ningún choque
            note: Barreras y airbags actúan cuando el choque ya ocurrió; nada garantiza evitarlo.
        explanation: Las protecciones se respaldan entre sí. Ninguna es infalible ni reemplaza a las otras, y tu conducta es una de ellas.
