id: t6-adelantar
title: Cómo adelantar
pages:
  - key: palabras
    title: Adelantar no es sobrepasar
    body: |
      En la conversación son sinónimos. En la ley chilena son dos maniobras distintas, y lo que las separa es el **eje de la calzada**: la línea que divide los dos sentidos del tránsito. El eje existe aunque no esté pintado. En ese caso, parte la calzada en dos mitades iguales.

      ![Al adelantar, el auto cruza a la pista del sentido contrario; al sobrepasar, usa otra pista de su mismo sentido](c6-adelantar-y-sobrepasar)

      - **Adelantar** es pasar a otro vehículo **cruzando el eje**, es decir, ocupando por un momento el lado de quienes vienen de frente. Se hace siempre por la izquierda.
      - **Sobrepasar** es pasarlo **sin cruzar el eje**, como cuando usas la segunda pista de una avenida o de una autopista.

      No importa si estás en la ciudad o en el campo, ni si el otro va rápido o lento. Importa si invades o no el sentido contrario, porque ahí aparece el riesgo de un choque frontal. Cuando leas una norma, fíjate en cuál de los dos verbos usa.
  - key: espacio
    title: Cuánto ganas y cuánto necesitas
    body: |
      Antes de adelantar, pregúntate qué ganas. Suele ser menos de lo que parece, y cada vez menos mientras más rápido vas:

      | Si subes de… | En 10 km ahorras |
      | --- | --- |
      | 60 a 80 km/h | 2 min 30 s |
      | 80 a 100 km/h | 1 min 30 s |
      | 90 a 100 km/h | 40 s |

      Después pregúntate si alcanzas: cuánto camino libre ves, a qué velocidad va el otro y cuánto acelera tu auto.

      Supón que adelantas a 90 km/h y demoras 8 segundos. Recorres 200 metros. Pero quien viene de frente a 90 km/h recorre **otros 200** en ese mismo lapso. Si al empezar estaba a 350 metros, chocan.

      ![Tu auto y el que viene de frente recorren 200 metros cada uno: se necesitan más de 400 metros libres](c6-espacio-para-adelantar)

      Haz el cálculo con pesimismo:

      - El que viene de frente va **más rápido** de lo que crees.
      - El que vas a adelantar **no te va a ayudar**, e incluso puede acelerar.
  - key: pasos
    title: Un adelantamiento, paso a paso
    body: |
      ### Antes

      1. Mira lejos. Busca también caminos laterales y obstáculos delante del otro vehículo. Si es un bus o un camión, **quédate bien atrás** para ver más.
      2. Revisa los espejos y mira sobre el hombro. Si el de atrás ya empezó a adelantar, o el de adelante señaliza a la izquierda, **te toca esperar**.
      3. Señaliza y sal con decisión.

      ### Durante

      Pasa rápido, pero **sin superar el límite de velocidad**: adelantar no da ningún margen extra. Deja espacio lateral y no mires al otro vehículo, porque te irías hacia él. Si aparece alguien de frente o te entra la duda, **desiste** y vuelve atrás.

      ### Al terminar

      Señaliza a la derecha y regresa cuando veas en el **espejo interior** al vehículo adelantado **y un trozo de calzada delante de él**. Apaga el señalizador ya en tu pista y retoma tu velocidad.

      ### Si te adelantan a ti

      Cárgate a la derecha de tu pista y **no aceleres**. No tienes que frenar ni irte a la berma. Pero si la maniobra se pone peligrosa, ayuda: **reduce** y ábrele todo el espacio que puedas, para que vuelva cuanto antes.
concepts:
  - id: c6-adelantar-o-sobrepasar
    title: Adelantar y sobrepasar
    rule: Adelantar es pasar a otro vehículo cruzando el eje de la calzada, esté o no pintado; sobrepasar es hacerlo sin cruzarlo.
    source: pp. 103, 162-164
    page: palabras
    questions:
      - variation: 1
        situation: true
        text: Pasas al otro auto como muestra la flecha. Para la ley, ¿qué maniobra hiciste?
        picture: c6-maniobra-en-avenida
        alt: Avenida con dos pistas por sentido. Tu auto rodea a otro por la pista vecina, sin llegar a la doble línea central
        answer: Un sobrepaso, porque no crucé el eje
        wrong:
          - text: Un adelantamiento, porque fui por la izquierda
            note: Ir por la izquierda no basta. Para adelantar hay que cruzar el eje.
          - text: Un sobrepaso, porque es zona urbana
            note: El nombre no depende de la zona. En la ciudad también se puede adelantar.
        explanation: Usaste una pista de tu mismo sentido. Mientras no ocupes el lado contrario, legalmente no estás adelantando.
      - variation: 2
        situation: true
        text: En un camino de ripio de doble sentido, sin líneas pintadas, pasas a un tractor por la mitad izquierda. ¿Qué maniobra es?
        answer: Un adelantamiento, porque crucé un eje imaginario
        wrong:
          - text: Un sobrepaso, porque sin línea no existe eje
            note: El eje existe aunque no esté pintado, y divide la calzada por la mitad.
          - text: Un sobrepaso, porque es un vehículo lento
            note: La velocidad del otro no cambia el nombre de la maniobra.
        explanation: Ocupaste el lado del sentido contrario. Eso es adelantar, y se le aplican todas sus prohibiciones.
      - variation: 3
        text: ¿Qué ocurre en todo adelantamiento y en ningún sobrepaso?
        answer: Se ocupa el lado del sentido contrario
        wrong:
          - text: Se pasa por la izquierda del otro vehículo
            note: Un sobrepaso también se hace, por lo general, por la izquierda.
          - text: Se vuelve a la pista de origen
            note: Después de sobrepasar también puedes volver a tu pista.
        explanation: La diferencia legal es cruzar el eje de la calzada, que es lo que te expone a un choque de frente.
  - id: c6-espacio-para-adelantar
    title: La cuenta antes de adelantar
    rule: Adelantar ahorra poco tiempo y exige mucho espacio, pues a los metros que recorres se suman los del vehículo que viene de frente.
    source: pp. 100-101
    page: espacio
    questions:
      - variation: 1
        situation: true
        text: Para adelantar a un camión recorrerás 200 m. De frente, a 350 m, viene un auto a tu misma velocidad. ¿Alcanzas?
        answer: No, me faltan al menos 50 m
        wrong:
          - text: Sí, me sobran unos 150 m
            note: Esa cuenta supone que el otro auto está detenido.
          - text: No, me faltan al menos 250 m
            note: No alcanzas, pero entre los dos recorren 400 m, no 600.
        explanation: Mientras tú avanzas 200 m, el otro avanza 200 m hacia ti. Hacen falta más de 400 m libres.
      - variation: 2
        situation: true
        text: Te quedan 10 km para llegar a Ovalle y sigues a un camión que va a 90 km/h. Si lo adelantas y continúas a 100 km/h, ¿cuánto antes llegas?
        answer: Menos de un minuto
        wrong:
          - text: Unos tres minutos
            note: Ni subiendo de 60 a 80 km/h ganarías tanto en 10 km.
          - text: Unos seis minutos
            note: Eso es lo que dura el tramo completo a 100 km/h.
        explanation: Ahorras apenas 40 segundos. A velocidades altas, ir un poco más rápido casi no acorta el viaje.
      - variation: 3
        text: Al calcular si alcanzas a adelantar, ¿qué debes suponer del vehículo que vas a pasar?
        answer: Que podría aumentar su velocidad
        wrong:
          - text: Que mantendrá su velocidad
            note: Es su obligación, pero tu seguridad no puede depender de que la cumpla.
          - text: Que reducirá si me ve en apuros
            note: Puede que ni siquiera te haya visto.
        explanation: El cálculo tiene que resultar aun sin ayuda. Si el otro acelera, la maniobra se alarga y necesitas más espacio.
  - id: c6-antes-de-adelantar
    title: Antes de salir a adelantar
    rule: Antes de adelantar, gana visión hacia adelante y revisa atrás; espera si otro ya inició la maniobra o si el de adelante señaliza a la izquierda.
    source: pp. 101, 103
    page: pasos
    questions:
      - variation: 1
        situation: true
        text: Quieres adelantar a un camión con acoplado en un camino de doble sentido. ¿Dónde te ubicas mientras buscas el momento?
        answer: Bien atrás, para ver más camino
        wrong:
          - text: Cerca de él, para acortar la maniobra
            note: De cerca, el camión te tapa justo lo que necesitas ver.
          - text: Sobre el eje, para que me vea por su espejo
            note: Ir sobre el eje te expone a quienes vienen de frente.
        explanation: Mientras más lejos vas de un vehículo grande, menos camino te esconde.
      - variation: 2
        situation: true
        text: Acabas de señalizar para adelantar y ves por el espejo que la camioneta de atrás ya salió a la pista izquierda. ¿Qué corresponde?
        answer: Esperar en mi pista hasta que ella termine
        wrong:
          - text: Salir yo primero y hacer valer mi señal
            note: Ni tu señal ni tu posición cuentan cuando el otro ya empezó.
          - text: Salir tras ella guardando la distancia
            note: La camioneta te taparía la vista, y el espacio puede no alcanzar para dos.
        explanation: No puedes iniciar un adelantamiento si quien te sigue ya comenzó el suyo. Después vuelves a evaluar desde cero.
      - variation: 3
        situation: true
        text: Estás en esta recta, sin nadie de frente ni detrás. ¿Puedes empezar a adelantar al auto A?
        picture: c6-fila-tras-un-camion
        alt: Camino con línea segmentada. Sigues al auto A, que va detrás de un camión y tiene luces amarillas encendidas en su costado izquierdo
        answer: No, porque anunció que se moverá a la izquierda
        wrong:
          - text: Sí, porque todavía no sale de su pista
            note: Basta con que haya señalizado para que tú debas esperar.
          - text: No, porque la línea central lo prohíbe
            note: La línea es segmentada y se puede cruzar. Lo que te lo impide es su señalizador.
        explanation: El auto A está por salir a la misma pista que ibas a usar. Su aviso te prohíbe adelantarlo.
  - id: c6-completar-adelantamiento
    title: Completar el adelantamiento
    rule: Adelanta rápido pero dentro del límite, desiste ante la duda y vuelve cuando el espejo interior muestre al otro vehículo y calzada delante de él.
    source: p. 102
    page: pasos
    questions:
      - variation: 1
        situation: true
        text: En un camino con máxima de 100 km/h adelantas a un auto que va a 85. ¿A qué velocidad puedes llegar mientras dura la maniobra?
        answer: A 100 km/h
        wrong:
          - text: A 110 km/h
            note: No existe un margen de 10 km/h para adelantar.
          - text: A 120 km/h
            note: Ocupar la pista contraria no convierte el camino en uno de dos pistas por sentido.
        explanation: El límite rige también al adelantar. Si para pasar necesitas superarlo, no es momento de hacerlo.
      - variation: 2
        situation: true
        text: Ya pasaste a una camioneta y sigues por la pista izquierda. ¿Qué te indica que puedes volver a la derecha?
        answer: Verla en el espejo interior, con algo de calzada delante
        wrong:
          - text: Verla asomar en el espejo lateral derecho
            note: En ese espejo aparece cuando todavía está casi a tu lado.
          - text: Dejar de verla por la ventana del copiloto
            note: Ahí puede estar justo en tu punto ciego.
        explanation: Si el espejo interior muestra el vehículo y un trozo de camino entre ambos, hay espacio para volver sin encerrarlo.
      - variation: 3
        situation: true
        text: Recién saliste a adelantar a un bus y asoma un auto de frente. Crees que alcanzas, pero no tienes certeza. ¿Qué haces?
        answer: Desisto y vuelvo detrás del bus
        wrong:
          - text: Termino pronto, sin pasar el límite
            note: Sin certeza no se sigue. Al comienzo de la maniobra, volver atrás es fácil.
          - text: Sigo, avisando con las luces
            note: Estarías apostando a que el otro frene por ti.
        explanation: Un adelantamiento se completa con certeza o se interrumpe. La duda ya es motivo suficiente.
  - id: c6-ser-adelantado
    title: Cuando te adelantan
    rule: Si te adelantan, mantente a la derecha y no aceleres; si surge un peligro, reduce la velocidad para ayudar.
    source: p. 102
    page: pasos
    questions:
      - variation: 1
        situation: true
        text: En una recta despejada, un auto empieza a adelantarte sin ningún riesgo a la vista. ¿Qué te corresponde hacer?
        answer: Cargarme a la derecha y no acelerar
        wrong:
          - text: Darle espacio saliendo a la berma
            note: Basta con ir por la derecha de tu pista. La berma no es para circular.
          - text: Darle el pase con el intermitente izquierdo
            note: Ese aviso significa que tú vas a salir, y lo obligaría a desistir.
        explanation: Quien adelanta calculó la maniobra con tu velocidad actual. Lo ayudas dándole espacio y siendo predecible.
      - variation: 2
        situation: true
        text: Un auto te está adelantando y ya va medio largo por delante de ti cuando aparece un camión de frente. ¿Cómo ayudas?
        answer: Reduzco y me corro a la derecha
        wrong:
          - text: Conservo mi ritmo y mi posición
            note: Su cálculo ya falló. Con peligro, tienes que ayudar activamente.
          - text: Acelero y le dejo espacio detrás
            note: Lo dejarías más tiempo a tu lado, en la pista del camión.
        explanation: Al reducir le abres un espacio delante de ti, y puede dejar antes la pista contraria.
      - variation: 3
        text: Sofía va a 80 km/h donde se permiten 100. Mientras la adelantan, nota que iba lento y sube a 95. ¿Cómo se califica lo que hizo?
        answer: Mal, porque alarga la maniobra del otro
        wrong:
          - text: Bien, porque sigue bajo el límite
            note: Aunque no exceda el límite, no debe acelerar mientras la adelantan.
          - text: Mal, porque su obligación era reducir
            note: Reducir se pide cuando hay peligro. Lo normal es mantener la velocidad.
        explanation: Cada km/h que gana deja al otro más tiempo en la pista contraria. Podía acelerar después.
