id: t2-neumaticos
title: Neumáticos
pages:
  - key: surcos
    title: Cuándo cambiarlos
    body: |
      Los neumáticos son lo único del auto que toca la calzada. De ellos depende que frene, doble y se afirme, y por eso son la parte que **más debes revisar**.

      Los **surcos** de la banda de rodamiento sirven para sacar el agua. Si son poco profundos, con lluvia se junta una capa de agua delante del neumático y este puede **perder el contacto** con el pavimento.

      Hay dos cifras que no debes confundir:

      | Profundidad | Qué significa |
      | --- | --- |
      | **3 mm** | El mínimo aconsejable |
      | **1,6 mm** | Lo que marcan los detectores de desgaste; con menos, el agarre en mojado empeora mucho |

      ### También envejecen

      El material pierde sus propiedades con el tiempo, ruede o no. Cámbialos **al menos cada 5 años**, aunque el dibujo se vea nuevo.

      Se gastan antes con la velocidad alta, la carga, el mal pavimento y el **calor**. Subirse a la vereda puede cortarlos y deformar las llantas. Míralos cada cierto tiempo: no deben tener grietas ni cortes profundos. Y si el auto **vibra** al andar, consulta en un taller, porque las ruedas pueden estar **desbalanceadas**.
  - key: medir-presion
    title: La presión se mide en frío
    body: |
      La presión correcta es la que indica el **fabricante del vehículo**, y es la misma en invierno y en verano. La encuentras en el manual o en una tabla pegada en el marco de tu puerta, en la guantera o junto al motor.

      Mídela con los neumáticos **fríos**, antes de un viaje y no después. Al rodar, el aire se calienta y marca de más. Si ajustas la presión en ese momento, al enfriarse quedará **más baja** de lo debido, y con una presión inadecuada es más fácil patinar.

      Hay dos casos en que se pone más aire:

      - Con una **carga muy pesada**, sube la presión levemente.
      - La **rueda de repuesto** se guarda con la presión más alta de las sugeridas. Si la usas, no superes la velocidad máxima que indica su fabricante.

      Algunos autos avisan de un problema de presión con este testigo, que representa un neumático visto en corte:

      ![Testigo con forma de herradura y un signo de exclamación](c2-testigo-neumaticos)
  - key: efectos-presion
    title: Poco aire, mucho aire
    body: |
      Una presión incorrecta cambia la forma en que responde el auto.

      | Problema | Lo que sientes |
      | --- | --- |
      | Poco aire en las dos delanteras | La dirección se pone pesada |
      | Poco aire en una delantera | El auto tira hacia ese mismo lado |
      | Poco aire atrás | El auto gira más de lo que esperas |
      | Demasiado aire | Se pierde adherencia |

      Además, deja una huella que puedes leer en la banda de rodamiento.

      ![Tres neumáticos: con poco aire se gastan los bordes, con la presión correcta el desgaste es parejo y con mucho aire se gasta el centro](c2-desgastes)

      Con **demasiado aire**, el neumático se abomba como una pelota y apoya solo el medio: se gasta el **centro**. Con **poco aire**, se aplasta y carga el peso en las orillas: se gastan los **dos bordes**.

      Un desgaste **irregular**, a manchas o de un solo lado, también puede venir de la presión. Pero si la has mantenido bien, apunta a la **alineación** o a los **amortiguadores**.
  - key: reventon
    title: Si revienta un neumático
    body: |
      Un reventón asusta, y el primer impulso es clavar los frenos. No lo hagas: con una rueda sin aire, una frenada brusca desequilibra todavía más el auto. Lo que corresponde depende de cuál reventó.

      **Si es delantero**, lo sentirás como un tirón en el volante. **Sujétalo con firmeza y frena suavemente.**

      **Si es trasero**, la cola del auto se irá hacia un costado. **Gira el volante hacia el mismo lado al que se va la cola.** Si se va a la derecha, volante a la derecha; si se va a la izquierda, volante a la izquierda. Así la punta vuelve a quedar delante de la cola y el auto se endereza.

      ![La cola de un auto se desliza hacia la derecha y el volante se gira también hacia la derecha](c2-reventon-trasero)

      En los dos casos el final es igual: una vez que dominas el auto, **detente poco a poco al costado de la vía**. No te quedes en la pista ni intentes llegar rodando a una vulcanización.
concepts:
  - id: c2-profundidad-surcos
    title: Profundidad de los surcos
    rule: Se aconseja que los surcos tengan al menos 3 mm. Bajo 1,6 mm, el neumático puede perder el contacto con el pavimento mojado.
    source: p. 18
    page: surcos
    questions:
      - variation: 1
        text: Sin esperar a que aparezcan los detectores de desgaste, ¿qué profundidad mínima se aconseja mantener en los surcos de los neumáticos?
        answer: 3 mm
        wrong:
          - text: 1,6 mm
            note: Ese es el nivel de los detectores de desgaste, muy por debajo de lo aconsejable.
          - text: 2 mm
            note: Con 2 mm el neumático ya está bajo el mínimo aconsejable.
        explanation: Con 3 mm o más, el neumático frena, se agarra y dirige bien. A 1,6 mm ya llegó al límite de su desgaste.
      - variation: 2
        situation: true
        text: A tus neumáticos les queda 1 mm de dibujo. ¿En qué situación aumenta más el riesgo por ese motivo?
        answer: Al circular sobre pavimento mojado
        wrong:
          - text: Al circular sobre asfalto muy caliente
            note: El calor acelera el desgaste, pero la falta de surcos se paga sobre todo con agua.
          - text: Al circular con el auto muy cargado
            note: La carga pide ajustar la presión, pero no es lo que los surcos resuelven.
        explanation: Los surcos evacuan el agua. Con menos de 1,6 mm, se forma una capa delante del neumático que puede despegarlo del pavimento.
      - variation: 3
        situation: true
        text: Mides los surcos de tres neumáticos y obtienes estos valores. ¿Cuáles tienen la profundidad aconsejable?
        picture: c2-tres-surcos
        alt: Tres neumáticos en corte; los surcos del A miden 4 mm, los del B, 2,5 mm, y los del C, 1,8 mm
        answer: Solo el neumático A
        wrong:
          - text: Los neumáticos A y B
            note: El B, con 2,5 mm, no alcanza los 3 mm aconsejados.
          - text: Los tres neumáticos
            note: B y C superan los 1,6 mm de los detectores, pero no el mínimo aconsejable.
          - text: Ninguno de ellos
            note: El A, con 4 mm, supera el mínimo aconsejable.
        explanation: El mínimo aconsejable es 3 mm. Entre esa cifra y 1,6 mm, el neumático ya está pidiendo el cambio.
  - id: c2-vida-neumaticos
    title: Vida útil de los neumáticos
    rule: Los neumáticos se cambian al menos cada 5 años, aunque tengan buen dibujo. La velocidad, la carga, el mal pavimento y el calor los gastan antes.
    source: p. 19
    page: surcos
    questions:
      - variation: 1
        situation: true
        text: Compras neumáticos nuevos para un auto que usas muy poco. ¿En cuánto tiempo, a más tardar, deberás cambiarlos?
        answer: En 5 años
        wrong:
          - text: En 8 años
            note: A esa edad llevarían tres años pasados del plazo.
          - text: En 10 años
            note: Es el doble del plazo, y el material ya no sería seguro.
        explanation: El material envejece aunque el auto esté guardado. Por eso el plazo de 5 años no depende de los kilómetros.
      - variation: 2
        situation: true
        text: Tu abuelo te regala su auto, con neumáticos de hace siete años. Tienen surcos de 6 mm y ninguna grieta. ¿Qué haces con ellos?
        answer: Los cambio todos
        wrong:
          - text: Los uso hasta que los surcos bajen a 3 mm
            note: La profundidad no es el único criterio, porque también cuenta la edad.
          - text: Los hago balancear y los reviso cada mes
            note: Ni el balanceo ni las revisiones devuelven al material sus propiedades.
        explanation: Pasados los 5 años, un neumático pierde propiedades para rodar con seguridad, por muy bueno que esté su dibujo.
      - variation: 3
        text: ¿Cuál de estas condiciones acorta la vida de los neumáticos?
        answer: Circular en un clima caluroso
        wrong:
          - text: Circular seguido con lluvia
            note: La lluvia exige buenos surcos, pero no es lo que los gasta.
          - text: Inflarlos cuando están fríos
            note: En frío es justamente como debe ajustarse la presión.
        explanation: El calor acelera el desgaste, igual que la carga, el pavimento en mal estado y la velocidad alta.
  - id: c2-ajuste-presion
    title: Ajuste de la presión
    rule: Ajusta la presión en frío, al valor del fabricante y todo el año igual. Súbela levemente con carga muy pesada y guarda el repuesto con la más alta sugerida.
    source: pp. 18-19
    page: medir-presion
    questions:
      - variation: 1
        situation: true
        text: Tras dos horas de carretera, paras y dejas los neumáticos exactamente en la presión del manual. ¿Cómo estará a la mañana siguiente?
        answer: Más baja que la adecuada
        wrong:
          - text: Más alta que la adecuada
            note: Al enfriarse, el aire pierde presión en vez de ganarla.
          - text: Justo en el valor adecuado
            note: El valor del manual es para neumáticos fríos, y tú los mediste calientes.
        explanation: El aire caliente marca de más. Si ajustas en caliente, cuando el neumático se enfría le falta presión.
      - variation: 2
        situation: true
        text: En enero sales de vacaciones con el auto muy cargado, con cinco personas y la maleta repleta. ¿Qué haces con la presión de los neumáticos?
        answer: La subo un poco, por el peso
        wrong:
          - text: La bajo un poco, por el calor
            note: La presión no se cambia según la estación del año.
          - text: La dejo igual que todo el año
            note: Se mantiene de una estación a otra, pero una carga muy pesada pide más aire.
        explanation: Una carga muy pesada aplasta los neumáticos, y un poco más de aire lo compensa. La época del año no cambia la presión.
      - variation: 3
        situation: true
        text: Al encender el auto en la mañana, este testigo no se apaga. ¿Qué haces?
        picture: c2-testigo-neumaticos
        alt: Testigo con forma de herradura de base dentada, con un signo de exclamación al centro
        answer: Mido la presión de los neumáticos antes de que se calienten
        wrong:
          - text: Mido la presión de los neumáticos después de andar un rato
            note: En caliente la lectura sale más alta y te engaña.
          - text: Reviso el nivel del líquido de frenos antes de partir
            note: Los testigos de los frenos son un círculo entre dos arcos.
          - text: Mido el nivel del aceite antes de que el motor se caliente
            note: El testigo del aceite tiene forma de aceitera.
        explanation: Es el testigo de presión de los neumáticos, y la presión se controla en frío.
  - id: c2-efectos-presion
    title: Presión y respuesta del auto
    rule: Poco aire en una rueda delantera desvía el auto hacia ese lado; poco aire atrás lo hace girar de más, y demasiado aire quita adherencia.
    source: p. 18
    page: efectos-presion
    questions:
      - variation: 1
        situation: true
        text: La rueda marcada de tu auto tiene poco aire. ¿Qué notarás al avanzar por una recta?
        picture: c2-rueda-baja
        alt: Un auto visto desde arriba, con la rueda delantera derecha marcada
        answer: Que el auto tira hacia la derecha
        wrong:
          - text: Que el auto tira hacia la izquierda
            note: El auto se va hacia el lado de la rueda baja, no hacia el contrario.
          - text: Que la cola se va hacia un lado
            note: La cola se ve afectada cuando falta aire en las ruedas traseras.
        explanation: La rueda delantera con poco aire rueda con más dificultad y arrastra el auto hacia su lado.
      - variation: 2
        situation: true
        text: En las curvas, tu auto gira bastante más de lo que le pides con el volante. ¿Qué problema de presión lo explica?
        answer: Poco aire en las ruedas traseras
        wrong:
          - text: Poco aire en las ruedas delanteras
            note: Eso pone pesada la dirección, en vez de hacer que el auto gire de más.
          - text: Mucho aire en las ruedas delanteras
            note: Con menos adherencia adelante, el auto no tendería a girar de más.
        explanation: Con poca presión en una o en las dos ruedas traseras, la cola se afirma peor y aumenta mucho la tendencia al giro.
      - variation: 3
        situation: true
        text: Un amigo infla sus neumáticos muy por encima de lo indicado, «para no tener que revisarlos tan seguido». ¿Qué provoca?
        answer: Que el auto tenga menos adherencia
        wrong:
          - text: Que la dirección se ponga pesada
            note: La dirección pesada es síntoma de poco aire adelante.
          - text: Que se gasten por los dos bordes
            note: El exceso de aire gasta el centro de la banda.
        explanation: Un neumático demasiado inflado apoya menos superficie en la calzada, y por eso se agarra menos.
  - id: c2-desgaste-neumaticos
    title: Leer el desgaste
    rule: El desgaste al centro indica exceso de aire; en ambos bordes, falta de aire. Si es irregular, puede deberse también a la alineación o a los amortiguadores.
    source: p. 19
    page: efectos-presion
    questions:
      - variation: 1
        situation: true
        text: Al lavar el auto ves que un neumático está gastado así. ¿Cómo se ha usado?
        picture: c2-desgaste-centro
        alt: Un neumático visto de frente, liso en la franja central y con dibujo en ambos bordes
        answer: Con más aire que el recomendado
        wrong:
          - text: Con menos aire que el recomendado
            note: La falta de aire gasta los bordes y conserva el centro.
          - text: Con la dirección desalineada
            note: La desalineación deja un desgaste irregular, no una franja central pareja.
        explanation: Con exceso de aire el neumático se abomba y apoya sobre todo el centro de la banda, que se gasta primero.
      - variation: 2
        situation: true
        text: Llevas meses andando con los neumáticos bajos de aire. ¿Dónde estará más gastada su banda de rodamiento?
        answer: En los dos bordes
        wrong:
          - text: En la franja central
            note: El centro se gasta cuando sobra aire.
          - text: En todo el ancho por igual
            note: El desgaste parejo es propio de una presión correcta.
        explanation: Un neumático con poco aire se aplasta y carga el peso en sus orillas.
      - variation: 3
        situation: true
        text: Siempre has mantenido la presión correcta, pero un neumático se ve así. ¿Qué haces revisar?
        picture: c2-desgaste-irregular
        alt: Un neumático visto de frente, con manchas lisas repartidas de forma dispareja, casi todas a un lado
        answer: La alineación y los amortiguadores
        wrong:
          - text: El embrague y la caja de cambios
            note: La transmisión no determina cómo apoya el neumático.
          - text: El servofreno y el líquido de frenos
            note: Sus fallas se notan en el pedal, no en la banda de rodamiento.
        explanation: Descartada la presión, un desgaste irregular indica que la rueda va torcida o rebotando.
  - id: c2-reventon
    title: Reventón de un neumático
    rule: Si revienta uno delantero, sujeta firme el volante y frena suave. Si es trasero, gira hacia donde se va la cola. Luego detente lentamente al costado.
    source: p. 19
    page: reventon
    questions:
      - variation: 1
        situation: true
        text: A 100 km/h por la Ruta 5 se te revienta un neumático delantero. Sujetas firme el volante. ¿Qué más haces?
        answer: Freno de forma suave con el pedal
        wrong:
          - text: Freno a fondo con el pedal
            note: Una frenada brusca carga el peso en la rueda reventada y desvía el auto.
          - text: Freno de a poco con el freno de mano
            note: El freno de mano puede bloquear las ruedas traseras y hacerte girar.
        explanation: Con el volante firme y una frenada suave mantienes la trayectoria hasta detenerte al costado de la vía.
      - variation: 2
        situation: true
        text: Se revienta un neumático trasero y la cola de tu auto se desliza como muestra la flecha. ¿Qué haces con el volante?
        picture: c2-cola-desviada
        alt: Tu auto visto desde arriba, avanzando hacia arriba, con la cola deslizándose hacia la izquierda
        answer: Lo giro hacia la izquierda
        wrong:
          - text: Lo giro hacia la derecha
            note: Girar al lado contrario de la cola acentúa el trompo.
          - text: Lo sujeto firme y derecho
            note: Eso es para un reventón delantero, y aquí no corrige la cola.
        explanation: El volante se gira hacia el mismo lado al que se va la cola. Así el auto vuelve a alinearse con el camino.
      - variation: 3
        situation: true
        text: A Camila se le revienta un neumático trasero. Gira el volante hacia donde se va la cola, endereza el auto y frena con fuerza hasta parar en la berma. ¿Qué hizo mal?
        answer: La frenada, porque debía detenerse lentamente
        wrong:
          - text: El giro, porque debía ser hacia el otro lado
            note: Girar hacia donde se desvía la cola es lo correcto.
          - text: El lugar, porque debía detenerse en su pista
            note: Hay que detenerse al costado de la vía, fuera del paso de los demás.
        explanation: Reviente el neumático que reviente, la detención es gradual. Una frenada fuerte puede hacerte perder el control recién recuperado.
