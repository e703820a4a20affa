id: t5-ciclistas
title: Ciclistas
pages:
  - key: ciclos
    title: Un vehículo sin carrocería
    body: |
      Para el tránsito, **ciclista** es quien se traslada en un **ciclo**: una bicicleta, pero también un scooter o unos patines. Los ciclos **son vehículos** y deben respetar las normas, aunque no tengan patente ni pidan licencia. Cada día verás más.

      La gran diferencia contigo aparece en un choque. Tu auto está hecho para absorber el golpe; un ciclista lo recibe con el cuerpo. En un atropello, las lesiones más serias son las de la **cabeza**. Por eso su principal elemento de seguridad es el **casco**, que hace **hasta tres veces** menos probable una lesión ahí.

      Para convivir con ellos, ten presente que:

      - **No tienen espejos.** Puede que no sepan que vienes detrás.
      - Pueden **bajar de la vereda** a la calzada sin aviso.
      - Pueden atravesar por un **cruce peatonal**, y llegan a él más rápido que alguien a pie.
      - De noche, **no siempre llevan luces**.
      - Caben enteros en los **puntos ciegos** de tu auto: un espejo vacío no prueba que no haya nadie.
  - key: metro-y-medio
    title: Un metro y medio
    body: |
      Una bicicleta no avanza sobre rieles. Se desvía para esquivar un hoyo y se tambalea, sobre todo **con viento fuerte** y **en las subidas**, por el esfuerzo de pedalear.

      Por eso la norma te exige dejar **al menos 1,5 metros** de espacio lateral al pasar junto a un ciclista. La distancia no se achica por ir despacio ni porque la calle sea angosta. Si no cabe, quédate detrás hasta que haya lugar.

      ![Un auto se abre a la otra pista y deja un metro y medio hasta el ciclista](c5-metro-y-medio)

      ### Cerca de un cruce, quédate atrás

      **No adelantes a un ciclista en un cruce ni justo antes.** Podría virar y olvidarse de avisar.

      El peor caso es adelantarlo para virar enseguida a la derecha: le cortas el camino y lo dejas en tu punto ciego. Señalizar no lo arregla, porque **al virar pierdes la preferencia**. Espera detrás hasta que haya pasado la intersección.

      Esta señal te lo recuerda: si viras, primero pasan los ciclistas.

      ![Señal con una flecha de viraje a la derecha, una bicicleta y la leyenda Al virar preferencia ciclistas](sign-RO-16a)
  - key: brazos
    title: Sus intermitentes son los brazos
    body: |
      Una bicicleta no tiene intermitentes ni luz de freno. Quien pedalea avisa con los brazos, y tú tienes que saber leerlo. Así lo verás cuando vayas detrás:

      ![Cuatro ciclistas de espaldas. Brazo izquierdo horizontal: izquierda. Izquierdo hacia abajo: frena. Izquierdo doblado hacia arriba o derecho horizontal: derecha](c5-brazos)

      | Brazo | Qué anuncia |
      | --- | --- |
      | Izquierdo horizontal | Vira a la izquierda |
      | Izquierdo hacia abajo | Frena o se detiene |
      | Izquierdo doblado hacia arriba | Vira a la derecha |
      | Derecho horizontal | Vira a la derecha |

      El viraje a la derecha tiene **dos señales válidas**, y la que más confunde es la del brazo izquierdo en ángulo recto. Parece un saludo o un «alto», pero anuncia que el ciclista doblará hacia el **otro** lado. Para recordarla, imagina que la mano apunta por encima de la cabeza, hacia la derecha.

      El brazo hacia abajo tampoco te invita a pasar. Equivale a una luz de freno.

      > Para señalizar hay que soltar el manubrio, y no siempre se puede. Que no veas un aviso no garantiza que siga derecho.
  - key: ciclovias
    title: La ciclovía no es tuya
    body: |
      La ciclovía es exclusiva para los **ciclos**, como bicicletas y patines. Con un vehículo motorizado, en ella **no puedes circular, detenerte ni estacionar**. Tampoco «un segundito», con las luces de emergencia o cuando está vacía. Cada auto que la ocupa obliga a los ciclistas a salir entre el tránsito.

      Si estacionas cerca de una, **mira en ambos sentidos antes de abrir la puerta**, y pídeles lo mismo a tus pasajeros. Para quien viene pedaleando, una puerta que se abre es un muro.

      Aprende a distinguir tres señales con bicicleta. El **disco azul** reserva la vía: **solo bicicletas**.

      ![Disco azul con una bicicleta blanca](sign-RO-15)

      El **rombo amarillo** advierte que hay **ciclistas en la vía**: compartirás la calzada con ellos.

      ![Rombo amarillo con una bicicleta](sign-PO-2)

      Si la bicicleta va **entre dos líneas segmentadas**, se acerca un **cruce de ciclistas**: van a atravesar tu camino, así que mira hacia ambos lados.

      ![Rombo amarillo con una bicicleta entre dos líneas segmentadas](sign-PO-14)
concepts:
  - id: c5-ciclos
    title: Qué esperar de un ciclo
    rule: Bicicletas, scooters y patines son vehículos, pero no tienen espejos y pueden aparecer desde la vereda, por un cruce peatonal o sin luces.
    source: pp. 71-72
    page: ciclos
    questions:
      - variation: 1
        situation: true
        text: En Providencia compartes la calle con una joven que va al trabajo en patines. ¿Qué es ella para las normas del tránsito?
        answer: Una ciclista, porque se desplaza en un vehículo
        wrong:
          - text: Una peatona, porque avanza sobre sus propios pies
            note: Los patines son un ciclo, igual que una bicicleta o un scooter.
          - text: Una deportista, con preferencia sobre los autos
            note: Esa categoría no existe; quien va en un ciclo sigue las normas de los vehículos.
        explanation: Es ciclista toda persona que se transporta en un ciclo. Los ciclos son vehículos, aunque no lleven patente.
      - variation: 2
        situation: true
        text: Llevas una cuadra detrás de un ciclista que pedalea derecho, pegado a la orilla. ¿Qué puedes concluir?
        answer: Que no hay cómo saber si te vio
        wrong:
          - text: Que te vio y te está dando el paso
            note: Ir por la orilla es su posición normal; no prueba que te haya visto.
          - text: Que seguirá recto mientras no saque un brazo
            note: Puede desviarse o virar y olvidarse de señalizar.
        explanation: Los ciclos no tienen retrovisores. Conduce como si el ciclista ignorara tu presencia.
      - variation: 3
        situation: true
        text: Te acercas a un cruce peatonal sin nadie a pie. Por la vereda viene rápido un joven en bicicleta. ¿Qué debes prever?
        answer: Que entre pedaleando al cruce, sin haberte visto
        wrong:
          - text: Que se baje de la bicicleta y use el cruce caminando
            note: No cuentes con eso; puede atravesarlo montado y llegar mucho antes que un peatón.
          - text: Que avise con el brazo antes de bajar a tu pista
            note: Puede no haberte visto y bajar a la calzada sin ningún aviso.
        explanation: Un ciclista puede pasar de la vereda a la calzada en un instante. Ante un cruce, mira más lejos de lo que mirarías por un peatón.
  - id: c5-casco-ciclista
    title: La protección del ciclista
    rule: El casco es el principal elemento de seguridad de un ciclista. Hace hasta tres veces menos probables las lesiones en la cabeza, que son las más serias.
    source: p. 71
    page: ciclos
    doublePoint: true
    questions:
      - variation: 1
        situation: true
        text: Tu sobrino empezará a ir en scooter a la universidad y quieres regalarle su principal elemento de seguridad. ¿Qué eliges?
        answer: Un casco de su talla
        wrong:
          - text: Un chaleco reflectante
            note: Ayuda a que lo vean, pero no lo protege cuando el golpe ocurre.
          - text: Un juego de luces
            note: Las necesita de noche, pero su protección principal es la de la cabeza.
        explanation: Quien va en un ciclo recibe el impacto con el cuerpo, y las lesiones más serias son las de la cabeza.
      - variation: 2
        text: ¿Cuánto puede reducir el casco la probabilidad de que un ciclista se lesione la cabeza?
        answer: Hasta 3 veces
        wrong:
          - text: Hasta 10 veces
            note: Protege mucho, pero no tanto; un ciclista con casco sigue siendo muy vulnerable.
          - text: Hasta 20 veces
            note: Eso sería casi eliminar el riesgo, y ningún casco lo logra.
        explanation: El casco baja el riesgo hasta un tercio, pero no lo elimina. Quien lo lleva necesita de ti el mismo cuidado.
      - variation: 3
        text: ¿Por qué el casco es tan importante para un ciclista en caso de atropello?
        answer: Porque las lesiones de cabeza son las más serias
        wrong:
          - text: Porque evita casi todas las lesiones de cabeza
            note: Las hace hasta tres veces menos probables, pero está lejos de eliminarlas.
          - text: Porque absorbe el golpe tal como una carrocería
            note: El casco cubre la cabeza; el resto del cuerpo sigue recibiendo el impacto.
        explanation: Sin una carrocería que absorba el impacto, lo más delicado es la cabeza. Por eso el casco es su protección principal.
  - id: c5-distancia-ciclista
    title: Pasar junto a un ciclista
    rule: Deja al menos 1,5 metros de espacio lateral al pasar a un ciclista, porque puede desviarse o tambalear, sobre todo con viento o en subida.
    source: p. 71
    page: metro-y-medio
    questions:
      - variation: 1
        text: Tres autos pasan junto a un ciclista, con las distancias que ves. ¿Cuáles cumplen la norma?
        picture: c5-tres-distancias
        alt: El auto A deja 1 metro hasta el ciclista; el auto B, 1,5 metros; el auto C, 2 metros
        answer: El auto B y el auto C
        wrong:
          - text: Solo el auto C
            note: Dos metros es mejor, pero 1,5 ya cumple el mínimo.
          - text: Los tres autos
            note: Un metro no alcanza; un tambaleo basta para cerrar ese espacio.
        explanation: El mínimo es 1,5 metros de espacio lateral. Es el margen que necesita un ciclista si se desvía.
      - variation: 2
        situation: true
        text: En una calle angosta, con autos en contra, quieres pasar muy despacio junto a una ciclista. ¿Qué separación mínima te exige la norma?
        answer: 1,5 metros, igual que en una avenida
        wrong:
          - text: 1 metro, por ir a baja velocidad
            note: El mínimo no se achica por ir lento.
          - text: 2 metros, por haber tránsito en contra
            note: Dejar más espacio es bueno, pero el mínimo exigido no cambia con el tránsito.
        explanation: El mínimo es el mismo en toda calle y a toda velocidad. Si no puedes dejar 1,5 metros, espera detrás hasta que haya lugar.
      - variation: 3
        situation: true
        text: Camino a Farellones vas a pasar a varios ciclistas, en un día sin viento. ¿En qué tramo es más probable que uno se tambalee?
        answer: En una subida
        wrong:
          - text: En una bajada recta
            note: Con impulso la bicicleta va más estable; el vaivén aparece al pedalear con fuerza.
          - text: En un plano
            note: En plano y a ritmo parejo es donde mejor mantiene la línea.
        explanation: Al subir se pedalea con más fuerza y la bicicleta oscila. Ahí, igual que con viento fuerte, el metro y medio es más necesario.
  - id: c5-ciclista-en-cruce
    title: Ciclistas en un cruce
    rule: No adelantes a un ciclista en un cruce ni justo antes, menos si vas a virar a la derecha. Al virar pierdes la preferencia.
    source: pp. 72, 150
    page: metro-y-medio
    questions:
      - variation: 1
        situation: true
        text: Quieres virar a la derecha en esta esquina, y el ciclista sigue derecho. ¿Cómo lo haces?
        picture: c5-viraje-ciclista
        alt: Tu auto se acerca a un cruce con el intermitente derecho. Un poco más adelante, por la orilla derecha, va un ciclista
        answer: Te quedas detrás y viras cuando él haya pasado la esquina
        wrong:
          - text: Lo adelantas a metro y medio y viras con precaución
            note: Aunque guardes la distancia, al virar le cortas el camino.
          - text: Lo adelantas y le cedes el paso en la esquina
            note: No se adelanta a un ciclista justo antes de un cruce; además quedaría en tu punto ciego.
        explanation: Al virar pierdes la preferencia. Desde atrás lo tienes siempre a la vista y sus caminos no se cortan.
      - variation: 2
        situation: true
        text: Ves esta señal en una esquina. En la siguiente no está, y ahí doblarás a la derecha atravesando la misma ciclovía. ¿Quién tiene la preferencia?
        picture: sign-RO-16a
        alt: Placa blanca con una flecha que dobla a la derecha, una bicicleta entre líneas segmentadas y una leyenda
        answer: El ciclista que sigue derecho, igual que con la señal
        wrong:
          - text: Quien llegue primero a la esquina, con precaución
            note: Llegar antes no te da la preferencia, porque la pierdes al virar.
          - text: El ciclista, siempre que avise con el brazo que sigue
            note: Para seguir derecho no tiene que hacer ninguna señal.
        explanation: 'La señal recuerda una regla que vale también sin ella: al virar pierdes la preferencia. Mira el espejo y el punto ciego antes de cruzar la ciclovía.'
      - variation: 3
        situation: true
        text: Vas a seguir derecho y alcanzas a una ciclista a metros de un cruce. Ella no ha hecho ninguna señal y hay espacio de sobra. ¿Cuándo la adelantas?
        answer: Pasado el cruce
        wrong:
          - text: Antes del cruce
            note: Justo antes del cruce ella podría virar sin haber avisado.
          - text: En pleno cruce
            note: El cruce es precisamente donde puede cambiar de dirección.
        explanation: Un ciclista puede querer virar y olvidar la señal. Recién después de la intersección sabes hacia dónde va.
  - id: c5-senales-de-brazo
    title: Señales de brazo del ciclista
    rule: Brazo izquierdo horizontal, vira a la izquierda; hacia abajo, frena o se detiene; doblado hacia arriba, o el derecho horizontal, vira a la derecha.
    source: p. 72
    page: brazos
    questions:
      - variation: 1
        situation: true
        text: La ciclista que va delante de ti hace este gesto al acercarse a una esquina. ¿Qué va a hacer?
        picture: c5-brazo-arriba
        alt: Una ciclista vista de espaldas, con el brazo izquierdo doblado en ángulo recto hacia arriba
        answer: Virar a la derecha
        wrong:
          - text: Virar a la izquierda
            note: Para eso extendería el brazo izquierdo en horizontal.
          - text: Detenerse en la orilla
            note: Parece un «alto», pero la detención se avisa con el brazo hacia abajo.
        explanation: El brazo izquierdo en ángulo recto hacia arriba anuncia un viraje a la derecha. Equivale a extender el brazo derecho.
      - variation: 2
        situation: true
        text: Sigues a un repartidor en bicicleta y de pronto pone el brazo así. ¿Qué te comunica?
        picture: c5-brazo-abajo
        alt: Un ciclista visto de espaldas, con el brazo izquierdo extendido hacia abajo
        answer: Que va a frenar o a detenerse
        wrong:
          - text: Que ya puedes adelantarlo
            note: Ninguna de las señales de brazo es una invitación a pasar.
          - text: Que se correrá a la izquierda
            note: Hacia la izquierda se avisa con el brazo horizontal.
        explanation: El brazo izquierdo hacia abajo es su luz de freno. Aumenta tu distancia.
      - variation: 3
        text: Un ciclista puede anunciar una de sus maniobras de dos maneras distintas, con un brazo o con el otro. ¿Cuál es?
        answer: El viraje a la derecha
        wrong:
          - text: El viraje a la izquierda
            note: Tiene una sola señal, el brazo izquierdo horizontal.
          - text: La detención
            note: Tiene una sola señal, el brazo izquierdo hacia abajo.
        explanation: Puede extender el brazo derecho o doblar el izquierdo hacia arriba. Las otras maniobras se avisan con el izquierdo.
  - id: c5-ciclovia
    title: Tu auto y la ciclovía
    rule: Un vehículo motorizado no puede circular, detenerse ni estacionar en una ciclovía. Junto a una, mira si viene alguien antes de abrir la puerta.
    source: pp. 71-72, 162
    page: ciclovias
    questions:
      - variation: 1
        situation: true
        text: Tu pasajera quiere bajarse frente a su edificio, donde corre una ciclovía pintada junto a la solera. ¿Qué te prohíbe la norma sobre esa franja?
        answer: Estacionar y también detenerte, aunque esté vacía
        wrong:
          - text: Estacionar, pero no detenerte mientras ella baja
            note: La detención también está prohibida, por breve que sea.
          - text: Estacionar, y detenerte solo si viene algún ciclista
            note: La prohibición de detenerse rige aunque la ciclovía esté desocupada.
        explanation: En una ciclovía está prohibido incluso detenerse. Un auto ahí obliga a los ciclistas a salir entre el tránsito.
      - variation: 2
        situation: true
        text: Quedaste bien estacionado, como muestra la imagen, y tu copiloto va a bajarse. ¿Qué le pides?
        picture: c5-puerta-ciclovia
        alt: Tu auto está estacionado en la calzada. Por su costado derecho, entre el auto y la vereda, pasa una ciclovía
        answer: Que mire la ciclovía en ambos sentidos antes de abrir
        wrong:
          - text: Que vaya abriendo la puerta de a poco
            note: Una puerta entreabierta ya basta para botar a un ciclista.
          - text: Que abra cuando enciendas las luces de emergencia
            note: Esas luces no anuncian que se abrirá una puerta; lo que evita el golpe es mirar.
        explanation: Su puerta se abre sobre la ciclovía. Una bicicleta llega sin ruido y no alcanza a esquivarla.
      - variation: 3
        text: Hay taco y la ciclovía está vacía. ¿Quién puede circular por ella?
        answer: Un estudiante que va a clases en patines
        wrong:
          - text: Un repartidor que va despacio en moto
            note: Tener dos ruedas o ir despacio no convierte a una moto en un ciclo.
          - text: Un feriante en su triciclo motorizado
            note: Aunque sea lento y no tenga carrocería, es un vehículo motorizado.
        explanation: La ciclovía es exclusiva para los ciclos, y los patines son uno de ellos. A los vehículos motorizados les rige la misma prohibición que a tu auto.
  - id: c5-senales-de-ciclistas
    title: Señales con una bicicleta
    rule: El rombo con bicicleta advierte ciclistas en la vía; con líneas segmentadas, un cruce de ciclistas. El disco azul reserva la vía para bicicletas.
    source: pp. 155, 159
    page: ciclovias
    questions:
      - variation: 1
        situation: true
        text: Bordeando el lago Llanquihue aparece esta señal. ¿Qué debes esperar en los próximos kilómetros?
        picture: sign-PO-2
        alt: Rombo amarillo con una bicicleta
        answer: Ciclistas que avanzan por tu misma calzada
        wrong:
          - text: Una pista reservada para las bicicletas
            note: La vía exclusiva se indica con un disco azul.
          - text: Una ciclovía que atraviesa el camino
            note: El cruce de ciclistas lleva dos líneas segmentadas junto a la bicicleta.
        explanation: Advierte que hay ciclistas en la vía. Prepárate para ir detrás de ellos hasta poder pasarlos con un metro y medio.
      - variation: 2
        situation: true
        text: Después de pasar esta señal en una avenida, ¿dónde debes buscar ciclistas?
        picture: sign-PO-14
        alt: Rombo amarillo con una bicicleta entre dos líneas segmentadas horizontales
        answer: A ambos lados, porque van a atravesar tu pista
        wrong:
          - text: A tu derecha, porque ahí comienza una ciclovía
            note: Las líneas no anuncian una ciclovía paralela, sino un cruce.
          - text: Adelante, porque esperan en una zona especial
            note: La zona de espera se informa con un panel, no con este rombo.
        explanation: La bicicleta entre líneas segmentadas anuncia un cruce de ciclistas. Pueden llegar rápido y desde cualquiera de los dos costados.
      - variation: 3
        situation: true
        text: Buscas un atajo junto a un parque, y a la entrada de una vía pavimentada está esta señal. ¿Puedes entrar con tu auto?
        picture: sign-RO-15
        alt: Disco azul con una bicicleta blanca
        answer: No, es solo para bicicletas
        wrong:
          - text: Sí, cediendo el paso a los ciclistas
            note: No indica una preferencia, sino un uso exclusivo.
          - text: Sí, despacio y sin adelantarlos
            note: No es una vía compartida; ningún vehículo motorizado puede usarla.
        explanation: El disco azul con una bicicleta es una señal reglamentaria que reserva esa vía para ellas.
