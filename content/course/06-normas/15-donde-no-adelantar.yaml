id: t6-donde-no-adelantar
title: Dónde no adelantar
pages:
  - key: prohibido
    title: Lugares donde no se adelanta
    body: |
      Para adelantar necesitas ver un tramo libre tan largo que nadie de frente tenga que frenar o esquivarte. Además, hay lugares donde está prohibido **aunque no veas venir a nadie** y aunque ninguna señal lo recuerde.

      **Donde no ves lo que viene**

      - Al acercarte a una **curva**.
      - Al acercarte a la **cima** de una cuesta.

      **Donde no hay por dónde escapar**

      - En **puentes, viaductos, túneles y cruces ferroviarios**, y desde **200 metros antes** de cada uno.

      **Donde lo dicen las líneas o las señales**

      ![Señal redonda de borde rojo con dos autos lado a lado, cruzada por una barra](sign-RPO-3)

      La señal No Adelantar te prohíbe cruzar el eje para pasar a otro vehículo, por lento que vaya. Más adelante, una placa con el mismo dibujo en gris y la leyenda FIN RESTRICCIÓN levanta esa prohibición, pero no las demás: si viene una curva o un puente, sigues sin poder adelantar.
  - key: cruces
    title: Cruces y pasos de peatones
    body: |
      El vehículo que estás pasando es una pared: te tapa al peatón que empezó a cruzar y al auto que asoma por la calle lateral. Y si va más lento que tú, puede ser justamente porque los vio.

      Por eso no debes pasar a otro vehículo:

      - al acercarte a un cruce;
      - dentro del cruce;
      - en un paso para peatones.

      Esta prohibición vale **aunque no cruces el eje**. En una calle con dos pistas en tu sentido, tampoco puedes sobrepasar ahí por la pista de al lado. Y un cruce es cualquier unión de calles o caminos, aunque uno termine en el otro, como en una T.

      > La excepción son los cruces y pasos **regulados por un semáforo**, porque ahí las luces ordenan quién avanza.

      Para que cuente, el semáforo debe funcionar con normalidad. Si está apagado o intermitente, el cruce deja de ser regulado. Una señal PARE o Ceda el Paso tampoco lo convierte en regulado.
  - key: derecha
    title: Por la derecha y entre filas
    body: |
      A otro vehículo se le pasa por la izquierda. Por la derecha puedes hacerlo en **dos casos**:

      1. Cuando está virando a la izquierda o a punto de hacerlo.
      2. En una vía **urbana** con **tres o más pistas** en tu mismo sentido.

      El segundo exige las dos cosas: no basta una avenida de dos pistas, ni una carretera rural de tres. Y en ningún caso puedes salirte de la calzada para pasar. **La berma no sirve**, aunque esté pavimentada.

      ### Motos y bicicletas entre los autos

      Las motos, las motonetas y los ciclos, como bicicletas y triciclos, pueden sobrepasar dentro de tu misma pista, **por cualquiera de los dos lados**, si se cumple todo esto:

      - los vehículos que pasan están **detenidos**;
      - van hacia la **línea de detención**, o hacia la línea adelantada donde empieza su zona de espera;
      - avanzan a velocidad moderada y con precaución.

      Así que, en una luz roja, revisa ambos espejos antes de moverte.
concepts:
  - id: c6-adelantar-200-metros
    title: Adelantar cerca de un puente
    rule: No se adelanta en puentes, viaductos, túneles ni cruces ferroviarios, ni en los 200 m anteriores a ellos.
    source: p. 103
    page: prohibido
    questions:
      - variation: 1
        situation: true
        text: Sigues a un camión lento por este camino recto, y no viene nadie de frente. ¿Puedes adelantarlo ahora?
        picture: c6-antes-del-puente
        alt: Tu auto sigue a un camión por un camino sin línea central. Una cota marca 150 m entre tu auto y un puente
        answer: No, ya estoy demasiado cerca del puente
        wrong:
          - text: Sí, si termino antes del puente
            note: La prohibición incluye los 200 m previos, no solo el puente.
          - text: No, sin línea central no se permite
            note: En un camino sin demarcar se puede adelantar; aquí lo impide el puente.
        explanation: Desde 200 m antes de un puente no se adelanta. Si la maniobra se alarga, ahí no habría hacia dónde escapar.
      - variation: 2
        situation: true
        text: Por un camino de doble sentido te diriges a un túnel. ¿Desde cuántos metros antes de su entrada ya no puedes adelantar?
        answer: 200 m
        wrong:
          - text: 100 m
            note: A esa distancia ya llevas 100 m dentro del tramo prohibido.
          - text: 50 m
            note: A 50 m del túnel ya deberías llevar un buen trecho en tu pista.
        explanation: Son 200 m, igual que ante puentes, viaductos y cruces ferroviarios. Es lo que puede durar un adelantamiento completo.
      - variation: 3
        text: ¿Ante cuál de estos lugares está prohibido adelantar desde 200 m antes?
        answer: Un cruce ferroviario
        wrong:
          - text: Un paradero de buses
            note: Ahí se reduce si hay un bus detenido, pero no rige la regla de los 200 m.
          - text: Un retén de Carabineros
            note: Frente a un recinto policial se restringe el estacionamiento.
          - text: Una escuela rural
            note: Ante una escuela se baja la velocidad, pero no rige la regla de los 200 m.
        explanation: La regla cubre cuatro lugares, que son los puentes, los viaductos, los túneles y los cruces ferroviarios.
  - id: c6-adelantar-prohibido
    title: Curvas, cimas y señales
    rule: No se adelanta al acercarse a una curva o a una cima, ni donde una señal o demarcación lo prohíba.
    source: pp. 80, 103
    page: prohibido
    questions:
      - variation: 1
        situation: true
        text: Pasaste esta señal en un camino de doble sentido, con la recta vacía. ¿A qué vehículos motorizados puedes pasar cruzando el eje?
        picture: sign-RPO-3
        alt: Señal redonda de borde rojo con dos autos lado a lado y una barra diagonal
        answer: A ninguno, por lento que vaya
        wrong:
          - text: A tractores y otras máquinas lentas
            note: No hay una excepción para los vehículos lentos.
          - text: A motos y motonetas
            note: Los autos del dibujo representan a cualquier vehículo.
        explanation: Es la señal No Adelantar. Mientras rija, no puedes cruzar el eje para pasar a nadie.
      - variation: 2
        situation: true
        text: Subes una cuesta por un camino sin líneas ni señales, detrás de un camión. Cerca de la cima, su conductor te hace señas para que pases. ¿Puedes adelantar?
        answer: No, ahí está prohibido de todos modos
        wrong:
          - text: Sí, sin línea continua se puede adelantar
            note: Cerca de una cima la prohibición rige sin demarcación, y unas señas no la levantan.
          - text: No, salvo que él se cargue a la berma
            note: Aunque te deje más espacio, sigues sin ver quién viene al otro lado.
        explanation: Al acercarte a una cima no ves quién sube por el otro lado. La prohibición no necesita señal ni línea continua.
      - variation: 3
        situation: true
        text: Vas detrás de un bus, pasas esta señal y enseguida te acercas a una curva. ¿Cuándo podrás adelantarlo?
        picture: sign-RR-9
        alt: Señal blanca con dos autos grises cruzados por líneas diagonales finas y la leyenda FIN RESTRICCIÓN
        answer: Pasada la curva, si veo espacio libre
        wrong:
          - text: Desde la señal, también en la curva
            note: La señal termina una restricción, pero no autoriza a adelantar en una curva.
          - text: Cuando otra señal lo autorice expresamente
            note: No hace falta un permiso. Basta con que nada lo prohíba y haya espacio.
        explanation: Fin Restricción levanta lo que había impuesto una señal anterior. La prohibición de adelantar ante una curva sigue en pie.
  - id: c6-adelantar-en-cruces
    title: Pasar a otro en un cruce
    rule: No adelantes ni sobrepases en un cruce, al acercarte a él o en un paso de peatones, salvo que los regule un semáforo.
    source: pp. 103, 162
    page: cruces
    questions:
      - variation: 1
        situation: true
        text: En esta calle de un solo sentido y sin semáforo, el bus va más lento que tú. No ves peatones. ¿Puedes pasarlo ahí?
        picture: c6-bus-ante-paso-de-cebra
        alt: Calle de dos pistas. Un bus va por la derecha, llegando a unas franjas blancas que cruzan la calzada; tú vas por la izquierda, más atrás
        answer: No, recién después de dejar atrás las franjas
        wrong:
          - text: Sí, mientras no cruce ningún eje
            note: En un paso de peatones la prohibición rige aunque no cruces el eje.
          - text: Sí, con precaución mientras nadie cruce
            note: No puedes saberlo, pues el bus te tapa la mitad del paso.
        explanation: En un paso de peatones sin semáforo no se pasa a otro vehículo. Puede ir lento justamente porque alguien está cruzando.
      - variation: 2
        text: ¿En cuál de estos cruces está permitido sobrepasar a otro vehículo?
        answer: En uno con el semáforo en verde
        wrong:
          - text: En uno con el semáforo en amarillo intermitente
            note: Con el semáforo intermitente, el cruce deja de ser regulado.
          - text: En uno donde la otra calle tiene PARE
            note: Tener la preferencia no hace que el cruce sea regulado.
        explanation: La excepción son los cruces con un semáforo que funciona normalmente, porque mantiene detenidos a quienes podrían atravesarse.
      - variation: 3
        situation: true
        text: Vas por un camino principal detrás de un furgón. Estás llegando a un camino lateral que empalma por la derecha, sin semáforo. ¿Puedes adelantar ahí?
        answer: No, porque ese empalme es un cruce
        wrong:
          - text: Sí, porque el otro camino no atraviesa el mío
            note: Toda unión de caminos es un cruce, aunque tenga forma de T.
          - text: Sí, porque la preferencia es mía
            note: La preferencia no levanta la prohibición de adelantar en un cruce.
        explanation: Quien sale del camino lateral puede entrar justo a la pista que vas a ocupar, y el furgón les impide verse.
  - id: c6-pasar-por-la-derecha
    title: Pasar por la derecha
    rule: Por la derecha solo se pasa a quien vira a la izquierda, o en vías urbanas con tres o más pistas en un sentido; nunca fuera de la calzada.
    source: p. 103
    page: derecha
    questions:
      - variation: 1
        situation: true
        text: El auto A se detuvo a esperar para virar. La berma está pavimentada y libre. ¿Puedes pasarlo como indica la flecha?
        picture: c6-paso-por-la-berma
        alt: Camino de una pista por sentido. Delante de ti, A señaliza a la izquierda. Una flecha lo rodea por la derecha, sobre la berma
        answer: No, porque saldría de la calzada
        wrong:
          - text: Sí, porque A va a virar a la izquierda
            note: Eso permite pasarlo por la derecha, pero solo si cabes dentro de la calzada.
          - text: No, porque eso vale solo en la ciudad
            note: A quien vira a la izquierda se le puede pasar también en un camino. Lo que falla es usar la berma.
        explanation: La berma no es parte de la calzada, aunque tenga pavimento. Si no cabes sin pisarla, espera a que A vire.
      - variation: 2
        situation: true
        text: Un auto sigue derecho y lento por la pista izquierda. ¿En cuál de estas vías puedes sobrepasarlo por la derecha?
        answer: En una avenida urbana con tres pistas en mi sentido
        wrong:
          - text: En una avenida urbana con dos pistas en mi sentido
            note: Es urbana, pero le falta una pista.
          - text: En una ruta rural con tres pistas en mi sentido
            note: Tiene las pistas, pero la excepción es para vías urbanas.
        explanation: Deben darse las dos condiciones, que la vía sea urbana y que tenga al menos tres pistas en el mismo sentido.
      - variation: 3
        situation: true
        text: Vas por una calle con una sola pista por sentido, tan ancha que caben dos autos. ¿Cuándo puedes pasar al de adelante por su derecha?
        answer: Solo si está por virar a la izquierda
        wrong:
          - text: Cuando va muy por debajo del límite
            note: La lentitud del otro no autoriza a pasarlo por la derecha.
          - text: Cuando la línea central es continua
            note: Que no puedas pasar por la izquierda no habilita el otro lado.
        explanation: Quien va a virar a la izquierda se arrima al centro y deja libre su derecha. En una calle así, es el único caso permitido.
  - id: c6-motos-entre-filas
    title: Motos y ciclos entre los autos
    rule: Ciclos y motos pueden sobrepasar en la misma pista, por cualquier lado y a velocidad moderada, a vehículos detenidos, para llegar a la línea de detención.
    source: p. 103
    page: derecha
    questions:
      - variation: 1
        situation: true
        text: Esperas en una luz roja y una moto pasa despacio junto a tu auto, dentro de tu pista, hasta la línea de detención. ¿Está permitido?
        answer: Sí, porque los autos están detenidos
        wrong:
          - text: No, porque debe usar otra pista
            note: Con la fila detenida, puede sobrepasar dentro de la misma pista.
          - text: No, eso es solo para bicicletas
            note: Vale también para motocicletas y motonetas.
        explanation: Motos y ciclos pueden avanzar junto a vehículos detenidos, a velocidad moderada, para llegar a la línea.
      - variation: 2
        situation: true
        text: Estás en la fila de un semáforo en rojo. ¿Por dónde puede pasarte legalmente una bicicleta que va hacia la línea de detención?
        answer: Por cualquiera de mis costados
        wrong:
          - text: Solo por mi costado derecho
            note: Es lo más habitual, pero también puede usar el izquierdo.
          - text: Solo por mi costado izquierdo
            note: Esa es la regla general para pasar a otro, y este caso es una excepción.
        explanation: Con los vehículos detenidos, puede pasar por ambos lados. Revisa los dos espejos antes de partir.
      - variation: 3
        text: En un taco que avanza a 15 km/h, un motociclista pasa entre los autos a 25 km/h para llegar al semáforo. ¿Cumple la norma?
        answer: No, porque la fila se está moviendo
        wrong:
          - text: Sí, porque va a velocidad moderada
            note: Es una de las condiciones, pero además los otros deben estar detenidos.
          - text: No, porque su tope ahí es de 20 km/h
            note: La norma no fija una cifra. El problema es que los autos avanzan.
        explanation: El permiso para compartir la pista se acaba en cuanto los vehículos se ponen en marcha, por lento que vayan.
