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

      Hasta quien mejor conduce se distrae un segundo o calcula mal una curva. Antes se apostaba todo a corregir a las personas. El Sistema Seguro **da por hecho que los errores seguirán ocurriendo** y diseña vías y vehículos que guíen la conducta y perdonen la equivocación. Si en una curva los autos se salen, no se conforma con pedir más cuidado: cambia la curva, despeja la orilla o pone una barrera.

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
          - text: Los choques de cualquier gravedad
            note: Busca prevenirlos, pero cuenta con que algunos ocurrirán; el cero es de muertes y lesiones graves.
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
        text: Oyes en la radio que un conductor iba a exceso de velocidad, chocó con un poste y quedó grave. ¿Es su caso de los que la Visión Cero quiere llevar a cero?
        answer: Sí, aunque sobreviva y la culpa haya sido suya
        wrong:
          - text: Sí, siempre que fallezca dentro de 48 horas
            note: Ese plazo es para contar fallecidos; una lesión grave ya es inaceptable por sí misma.
          - text: No, esa meta se limita a las víctimas inocentes
            note: El enfoque no distingue entre culpables e inocentes; una falta no debe costar la vida ni la salud.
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
        answer: Retirar los postes de la orilla, por si otro se sale
        wrong:
          - text: Hacer una campaña que enseñe a tomar las curvas
            note: Apuesta a que la gente deje de equivocarse, y tarde o temprano alguien fallará.
          - text: Fiscalizar a diario y multar a quien la tome muy rápido
            note: Sancionar busca corregir a la persona, pero el próximo error seguirá siendo igual de grave.
        explanation: El enfoque cuenta con que alguien volverá a calcular mal. En vez de confiar en corregirlo, cambia el lugar para que ese error no sea fatal.
      - variation: 3
        situation: true
        text: Un vecino te dice que las barreras de la autopista sobrarían si el examen de conducir fuera más exigente. Según el Sistema Seguro, ¿en qué falla su idea?
        answer: En que los bien preparados también se equivocan
        wrong:
          - text: En que la pericia llega con los años de práctica
            note: La experiencia ayuda, pero no vuelve infalible a nadie.
          - text: En que además haría falta fiscalizar mucho más
            note: Ni el examen más duro ni el control más estricto acaban con los errores.
        explanation: Ninguna preparación vuelve infalible a una persona. La barrera está ahí para el día en que alguien falle.
  - id: c1-limite-del-cuerpo
    title: La medida del diseño seguro
    rule: El cuerpo humano soporta un impacto solo hasta cierto límite, y el sistema debe mantener la fuerza de cualquier choque por debajo de él.
    source: p. 9
    page: errores-y-cuerpo
    questions:
      - variation: 1
        text: Uno de los cuatro principios del Sistema Seguro dice que las personas tenemos una capacidad limitada. ¿Para qué?
        answer: Para soportar un impacto
        wrong:
          - text: Para reaccionar a tiempo
            note: Reaccionar toma su tiempo, pero este principio habla de la fuerza que aguanta el cuerpo.
          - text: Para mantener la atención
            note: Distraerse cabe en otro principio, el de que errar es humano.
        explanation: Huesos y órganos toleran un golpe hasta cierto punto. Vías, vehículos y velocidades se piensan para no superarlo.
      - variation: 2
        situation: true
        text: Tu municipalidad dejó así una calle que antes era de 50 km/h. Para el Sistema Seguro, ¿qué dato decide cuál es la velocidad segura ahí?
        picture: c1-calle-calmada
        alt: Una calle con el número 30 pintado en la calzada, un auto y personas en un paso de cebra
        answer: El golpe que resiste un peatón
        wrong:
          - text: Los reflejos de un buen conductor
            note: El enfoque no cuenta con que todos reaccionen bien; diseña para el día en que alguien falle.
          - text: El ritmo al que ya circula la mayoría
            note: La costumbre no dice si una persona sobreviviría a un atropello a esa velocidad.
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
        text: En tu barrio, un conductor distraído cae a un canal sin barrera. Además de él y de los encargados de la vía, ¿quiénes entran en la responsabilidad compartida del Sistema Seguro?
        answer: Quienes lo atienden tras la caída
        wrong:
          - text: Quienes le aseguraron el auto
            note: Un seguro paga gastos, pero no evita que alguien muera o quede grave.
          - text: Quienes juzgan después el caso
            note: Un tribunal establece culpas; este principio reparte la tarea de salvar a la persona.
        explanation: Evitar una muerte es tarea de quienes hacen y administran la vía, de quien la usa y de quienes llegan a socorrer.
      - variation: 2
        situation: true
        text: Te distraes y chocas en un cruce mal diseñado, por el que pasas a diario. Según el Sistema Seguro, ¿qué ocurre con la responsabilidad de quien administra esa vía?
        answer: Se mantiene
        wrong:
          - text: Pasa a ser tuya
            note: Debías ir atento, pero eso no libera a quien administra la vía.
          - text: Reemplaza a la tuya
            note: Un mal diseño no te libera de conducir con cuidado.
        explanation: Compartir la responsabilidad no es traspasarla. Cada parte conserva la suya, aunque la otra falle.
      - variation: 3
        text: Un auto sin defectos choca por un error de quien lo conduce. Para el Sistema Seguro, ¿hasta dónde llegaba la tarea de su fabricante?
        answer: Hasta ayudar a que ese error no fuera mortal
        wrong:
          - text: Hasta entregarlo en perfecto estado
            note: Su parte va más allá; el auto debe proteger también cuando la falla es de quien conduce.
          - text: Hasta advertir los riesgos en el manual
            note: Advertir no traspasa la responsabilidad; la de quien usa el auto se suma a la del fabricante.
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
        answer: Funcionó, porque el conductor no se lesionó
        wrong:
          - text: Fracasó, porque no logró impedir el choque
            note: El sistema cuenta con que habrá choques; fracasa cuando alguien muere o queda grave.
          - text: Fracasó, porque alguien manejó con sueño
            note: Dormirse es una falla seria, pero el sistema existe justamente para que no cueste una vida.
        explanation: Falló la conducta, pero la vía siguió protegiendo. Para eso se refuerzan todas las partes a la vez.
      - variation: 2
        text: La conducta de las personas es la parte del tránsito que más falla. ¿Qué concluye de eso el Sistema Seguro?
        answer: Que hay que reforzar también vías, autos y rescate
        wrong:
          - text: Que hay que concentrar los recursos en educar mejor
            note: Por mucho que se eduque habrá errores, y entonces tienen que proteger las otras partes.
          - text: Que hay que corregirla antes de invertir en lo demás
            note: Nunca quedará corregida del todo; las partes se fortalecen a la vez.
        explanation: No se sabe qué parte fallará en el próximo siniestro. Si todas son fuertes, las que quedan siguen protegiendo.
      - variation: 3
        situation: true
        text: Viajas por una autopista con barreras, en un auto con frenado automático y seis airbags. En el Sistema Seguro, ¿para qué sirve tener tantas protecciones juntas?
        answer: Para que quede alguna cuando otra falle
        wrong:
          - text: Para que la seguridad ya no dependa de ti
            note: Tu conducta sigue siendo una de las capas; las demás la respaldan, no la reemplazan.
          - text: Para garantizar que ya no ocurran choques
            note: Se intenta prevenirlos, pero algunos ocurrirán igual; para esos están las barreras y los airbags.
        explanation: Las protecciones se respaldan entre sí. Ninguna es infalible ni reemplaza a las otras, y tu conducta es una de ellas.
