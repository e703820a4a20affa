id: t7-carga-y-remolque
title: Carga y remolque
pages:
  - key: carga
    title: Un auto cargado es otro auto
    body: |
      Con la familia y el equipaje a bordo, tu auto acelera más lento, se ladea más en las curvas y necesita más metros, tanto para detenerse como para adelantar. Además, importa dónde va el peso:

      | Peso | Qué notas |
      | --- | --- |
      | Atrás | El volante se siente liviano, el auto **gira más** de lo que esperas y los focos se desajustan |
      | Adelante | El auto **gira menos** de lo que esperas |

      Una parrilla o un remolque chico ayudan a repartirlo. Antes de partir:

      - **Revisa los neumáticos.** Con carga extra suelen necesitar más aire, y a veces otro tamaño. Lo indica el manual del auto.
      - **Deja libre la vista** del retrovisor y de las esquinas traseras.
      - **Despeja la bandeja de atrás** de cosas duras, pesadas o con puntas. En una frenada salen disparadas hacia los ocupantes.
      - **Amarra todo con firmeza.** Si usas una lona, cuenta con que el viento de la marcha tirará de ella.
      - **No abuses de la parrilla.** Revisa sus fijaciones y recuerda que el techo tiene un límite y que el peso en altura quita estabilidad.

      Si en la ruta ves que a otro vehículo se le cae algo, avisa desde un teléfono SOS.
  - key: remolque
    title: Qué remolque puedes llevar
    body: |
      Con la licencia Clase B puedes tirar un remolque liviano si cumples **dos condiciones a la vez**:

      1. El remolque no pesa más que la **tara** de tu vehículo, es decir, lo que este pesa vacío.
      2. Vehículo y remolque, juntos, no pasan de **3.500 kg**.

      Un auto de 1.100 kg de tara no puede tirar un remolque de 1.300 kg, aunque la suma quede muy por debajo del tope.

      ### Los frenos

      Un remolque con **capacidad de carga de más de 750 kg** debe tener frenos propios. Cuenta lo que puede cargar, no lo que lleva ese día.

      - Los **de empuje** son los más comunes. Actúan cuando frenas y el remolque se va contra el auto, y sirven con cualquier enganche adecuado.
      - Los **eléctricos** necesitan un enchufe especial en el vehículo.

      Todo remolque con frenos lleva además uno de emergencia, que actúa por sí mismo si el enganche se rompe.

      ### Los espejos

      Como el remolque suele ser más ancho que el auto, instala espejos adicionales o extensiones, y consúltalos seguido. Sácalos cuando lo desenganches.
  - key: enganche
    title: El peso sobre el enganche
    body: |
      Un remolque es como un balancín: según dónde pongas la carga, aprieta o levanta la bola del enganche. El fabricante indica la presión correcta, y los dos extremos son peligrosos.

      ![Con la carga atrás, el remolque levanta la cola del auto; con la carga adelante, la hunde](c7-peso-en-enganche)

      - **Poca presión** (carga muy atrás). La cola del auto sube, sus ruedas traseras pierden apoyo y los focos alumbran más corto. El conjunto serpentea y el remolque puede volcar.
      - **Demasiada presión** (carga muy adelante). La cola se hunde, las ruedas delanteras pierden apoyo y tus luces bajas encandilan a quien viene de frente.

      Antes de salir, comprueba:

      - el reparto de la carga y el cierre del enganche;
      - los enchufes, las luces y los frenos;
      - el ajuste de los espejos;
      - que las patas y la rueda de apoyo vayan aseguradas;
      - que el freno de estacionamiento del remolque quede suelto.

      > Si el remolque empieza a zigzaguear, **levanta de a poco el pie del acelerador** hasta que se estabilice. Después puedes seguir. Una frenada, un acelerón o un volantazo pueden agrandar el vaivén.
concepts:
  - id: c7-efecto-carga
    title: Cómo responde un auto cargado
    rule: La carga alarga la detención y cambia la dirección; con el peso atrás el auto gira más de lo esperado, y con el peso adelante, menos.
    source: p. 113
    page: carga
    questions:
      - variation: 1
        situation: true
        text: Sales de la ferretería con varios sacos de cemento en la maleta del auto. ¿Qué notarás en la primera curva?
        answer: El volante liviano, y que el auto gira de más
        wrong:
          - text: El volante pesado, y que el auto gira de menos
            note: El auto gira de menos cuando el peso va adelante.
          - text: El volante pesado, y que el auto gira de más
            note: El peso atrás descarga las ruedas delanteras, así que el volante se aliviana.
        explanation: El peso en la cola quita apoyo al eje delantero y empuja la parte trasera hacia afuera, lo que cierra el giro.
      - variation: 2
        situation: true
        text: Después de cargar tu furgón, notas que en las curvas tiende a doblar menos de lo que le pides. ¿Dónde quedó el exceso de peso?
        answer: En la parte delantera
        wrong:
          - text: En la parte trasera
            note: Con el peso atrás tendería a doblar más de lo que le pides.
          - text: Entre los dos ejes
            note: Al centro el peso se reparte parejo, que es lo que menos altera la dirección.
        explanation: Un vehículo cargado de nariz tiende a seguir derecho. Se corrige repartiendo mejor el peso.
      - variation: 3
        situation: true
        text: Sales de vacaciones con cuatro pasajeros y mucho equipaje. ¿Cómo responde el auto, comparado con cuando va vacío?
        answer: Se ladea más al doblar y tarda más en parar
        wrong:
          - text: Se ladea menos al doblar y tarda más en parar
            note: Puede sentirse más asentado, pero el peso lo inclina más en las curvas.
          - text: Se ladea menos al doblar y para en los mismos metros
            note: El peso lo inclina más y, además, alarga la detención.
        explanation: La carga inclina más la carrocería al doblar. Además, el auto acelera peor y tarda más en detenerse.
  - id: c7-preparar-carga
    title: Preparar el auto para la carga
    rule: Antes de viajar con carga, ajusta los neumáticos según el manual y ubícala donde no se desplace, no tape la vista ni quite estabilidad.
    source: p. 114
    page: carga
    questions:
      - variation: 1
        situation: true
        text: Vas a hacer una mudanza con el auto muy cargado. ¿Qué es probable que indique el manual para los neumáticos?
        answer: Ponerles más aire
        wrong:
          - text: Sacarles un poco de aire
            note: El peso ya los aplasta. Con menos aire se deformarían todavía más.
          - text: Mantener la presión habitual
            note: La presión habitual está pensada para una carga normal.
        explanation: Es el aire el que sostiene el peso. Con carga extra suele hacer falta más presión, y el manual dice cuánta.
      - variation: 2
        situation: true
        text: Te falta espacio y quieres usar la bandeja que va detrás del asiento trasero. Ninguna de estas cosas taparía la vista. ¿Cuál puede ir ahí?
        answer: Una parka doblada
        wrong:
          - text: Un extintor pequeño
            note: Es duro y pesado, y basta un frenazo para lanzarlo hacia adelante.
          - text: Un botiquín metálico
            note: Aunque sea chico, un objeto duro se convierte en un proyectil.
        explanation: Cuando el auto frena, lo que va suelto sigue avanzando. En la bandeja, un objeto duro queda a la altura de las cabezas.
      - variation: 3
        situation: true
        text: Con todo el equipaje en la maleta, la cola de tu auto queda hundida. Tienes una parrilla en el techo. ¿Qué haces con ella?
        answer: Subo una parte de los bultos, bien amarrados
        wrong:
          - text: Subo todos los bultos pesados, con doble amarra
            note: Las amarras no resuelven el límite del techo ni la pérdida de estabilidad.
          - text: La dejo vacía, pues el peso atrás da estabilidad
            note: Con mucho peso atrás, el volante se aliviana y el auto gira de más.
        explanation: La parrilla sirve para repartir la carga, no para llevar lo más pesado. El peso en altura desestabiliza el auto.
  - id: c7-remolque-clase-b
    title: Remolque con licencia Clase B
    rule: La Clase B permite un remolque que no pese más que la tara del vehículo, si entre ambos no superan los 3.500 kg.
    source: p. 114
    page: remolque
    questions:
      - variation: 1
        situation: true
        text: Tu auto pesa 1.200 kg vacío y te prestan una casa rodante de 1.500 kg, con frenos. ¿Puedes tirarla con tu licencia Clase B?
        answer: No, porque pesa más que la tara del auto
        wrong:
          - text: Sí, porque entre ambos no llegan a 3.500 kg
            note: Cumple esa condición, pero falla la otra, que compara el remolque con la tara.
          - text: No, porque la Clase B llega a 750 kg
            note: Los 750 kg de capacidad marcan desde cuándo se exigen frenos, no el tope de la licencia.
        explanation: Las dos condiciones se exigen juntas. Un remolque más pesado que el auto vacío queda fuera, aunque la suma sea baja.
      - variation: 2
        text: Al llevar remolque con licencia Clase B hay un tope de 3.500 kg. ¿A qué se aplica?
        answer: Al peso del vehículo y del remolque, sumados
        wrong:
          - text: Al peso del remolque con toda su carga
            note: El remolque tiene un límite propio, que es la tara del vehículo.
          - text: Al peso del vehículo, sin el remolque
            note: El remolque también entra en la cuenta.
        explanation: El tope es para el conjunto completo. Mientras más pese tu vehículo, menos margen queda para el remolque.
      - variation: 3
        situation: true
        text: Tu camioneta tiene una tara de 2.000 kg y, con ocupantes, pesa 2.200 kg. Con licencia Clase B, ¿cuánto puede pesar como máximo el remolque?
        answer: 1.300 kg
        wrong:
          - text: 2.000 kg
            note: No supera la tara, pero el conjunto llegaría a 4.200 kg.
          - text: 750 kg
            note: Esa cifra tiene que ver con los frenos del remolque, no con tu licencia.
        explanation: Aquí manda el tope del conjunto. A 3.500 kg le restas los 2.200 kg de la camioneta y quedan 1.300 kg.
  - id: c7-frenos-remolque
    title: Frenos del remolque
    rule: Un remolque con capacidad de carga superior a 750 kg debe tener frenos, y además uno de emergencia que actúe si se rompe el enganche.
    source: p. 115
    page: remolque
    questions:
      - variation: 1
        situation: true
        text: Arriendas un carro de arrastre con capacidad para 900 kg, pero llevarás apenas 400 kg de leña. ¿Debe tener frenos propios?
        answer: Sí, porque su capacidad supera los 750 kg
        wrong:
          - text: No, porque llevará menos de 750 kg
            note: La exigencia depende de la capacidad del remolque, no de la carga del día.
          - text: No, porque su capacidad no llega a 1.000 kg
            note: El umbral está en 750 kg de capacidad.
          - text: Sí, porque se exigen a cualquier remolque
            note: Los de hasta 750 kg de capacidad pueden no tenerlos.
        explanation: Lo que cuenta es la capacidad de carga. Si supera los 750 kg, el remolque necesita frenos aunque viaje casi vacío.
      - variation: 2
        text: ¿Cuándo debe actuar el freno de emergencia de un remolque?
        answer: Cuando se rompe el enganche
        wrong:
          - text: Cuando empieza a zigzaguear mucho
            note: El zigzagueo lo corriges tú, soltando de a poco el acelerador.
          - text: Cuando pisas a fondo el pedal del auto
            note: Ahí trabajan los frenos normales del remolque.
        explanation: Funciona de manera automática para que un remolque que se soltó no siga rodando sin control.
      - variation: 3
        situation: true
        text: Compras un remolque con frenos de empuje. ¿Qué necesita tu auto para que esos frenos funcionen?
        answer: Un dispositivo de arrastre adecuado
        wrong:
          - text: Un enchufe especial para los frenos
            note: Ese enchufe lo piden los frenos eléctricos.
          - text: Una conexión a su líquido de frenos
            note: El sistema del remolque es independiente del circuito del auto.
        explanation: Se accionan con la fuerza del propio remolque al irse contra el auto. Por eso sirven con cualquier enganche apropiado.
  - id: c7-peso-enganche
    title: Presión sobre el enganche
    rule: Con poca presión sobre la bola, la cola del auto sube y el conjunto serpentea; con demasiada, se aliviana el eje delantero y las luces bajas encandilan.
    source: p. 115
    page: enganche
    questions:
      - variation: 1
        situation: true
        text: Cargaste el remolque como muestra la imagen. ¿Qué le pasará a tu auto?
        picture: c7-remolque-cargado
        alt: Auto con remolque, de perfil. Toda la carga está en el extremo trasero del remolque, detrás de su rueda
        answer: Sus ruedas traseras perderán apoyo
        wrong:
          - text: Sus ruedas delanteras perderán apoyo
            note: Eso ocurre con la carga muy adelante, que hunde el enganche.
          - text: Sus focos apuntarán muy arriba
            note: Al subir la cola, los focos apuntan hacia abajo y alumbran más corto.
        explanation: La carga detrás del eje del remolque levanta el enganche y, con él, la cola del auto. El conjunto puede empezar a serpentear.
      - variation: 2
        situation: true
        text: Desde que enganchaste el remolque, quienes vienen de frente te hacen cambio de luces, aunque vas con las bajas. ¿Cuál es la causa más probable?
        answer: Hay demasiado peso sobre la bola del enganche
        wrong:
          - text: Falta peso sobre la bola del enganche
            note: Con poco peso la cola sube y los focos alumbran más corto, sin encandilar.
          - text: El enchufe del remolque quedó suelto
            note: Eso afecta a las luces del remolque, que no se ven de frente.
        explanation: El exceso de peso hunde la cola y levanta la nariz del auto. Las luces bajas quedan apuntando a los ojos de los demás.
      - variation: 3
        situation: true
        text: Antes de partir ves que el remolque tira hacia arriba la cola de tu auto. ¿Cómo lo corriges?
        answer: Corro carga hacia el frente del remolque
        wrong:
          - text: Corro carga hacia la parte de atrás del remolque
            note: Así levantarías todavía más el enganche.
          - text: Pongo más aire en los neumáticos traseros del auto
            note: El aire no cambia el equilibrio del remolque, que es la causa.
        explanation: La cola levantada indica que falta presión sobre la bola. Se recupera adelantando carga hasta el valor que pide el fabricante.
  - id: c7-remolque-zigzag
    title: Un remolque que zigzaguea
    rule: Si el remolque zigzaguea, suelta lentamente el acelerador hasta recuperar la estabilidad.
    source: p. 115
    page: enganche
    questions:
      - variation: 1
        situation: true
        text: Camino al lago, ves por el espejo que el carro con la lancha empieza a irse de un lado a otro. ¿Qué haces?
        answer: Suelto de a poco el acelerador
        wrong:
          - text: Freno con firmeza hasta detenerme
            note: Al frenar fuerte, el remolque empuja al auto y puede cruzarlo.
          - text: Acelero hasta estirar el conjunto
            note: Es un consejo muy repetido, pero más velocidad alimenta el vaivén.
        explanation: El vaivén se apaga al perder velocidad sin tirones. Para eso basta levantar el pie lentamente.
      - variation: 2
        text: A Marta le zigzaguea el remolque. Saca de una vez el pie del acelerador, deja el freno sin tocar y, ya estable, sigue su ruta. ¿En qué se equivocó?
        answer: En levantar el pie tan rápido
        wrong:
          - text: En dejar el freno sin usar
            note: Una frenada en pleno vaivén puede agrandarlo.
          - text: En nada
            note: Acertó con el pedal, pero debía soltarlo lentamente.
        explanation: La velocidad se pierde de a poco, para no darle un tirón al conjunto. Recuperada la estabilidad, se puede continuar.
      - variation: 3
        situation: true
        text: La casa rodante que llevas empezó a serpentear. Ya aflojaste algo el acelerador y el vaivén es menor, pero continúa. ¿Cómo terminas de estabilizarla?
        answer: Sigo levantando lentamente el pie del pedal
        wrong:
          - text: Compenso cada vaivén con giros suaves
            note: El volante se mantiene derecho. Perseguir el vaivén con él lo agranda.
          - text: Freno con firmeza, ahora que es más seguro
            note: Al frenar fuerte, la casa rodante empuja al auto justo cuando va torcida.
        explanation: El acelerador se va soltando hasta que el vaivén desaparece. El conjunto pierde velocidad sin tirones y se endereza.
