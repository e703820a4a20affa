id: t6-distancia-y-pistas
title: Distancia y uso de pistas
pages:
  - key: metros
    title: Cuántos metros dejar
    body: |
      Cuando el vehículo de adelante frena, pasa cerca de **un segundo** antes de que tú empieces a hacerlo. En ese segundo sigues a la misma velocidad: avanzas unos 15 metros a 50 km/h, 20 metros a 70 y 25 metros a 90. Si ibas más cerca que eso, casi no tienes margen. Así nace la mayoría de los **choques en serie**.

      Hay una regla fácil para saber cuánto dejar. **En carretera, tantos metros como kilómetros por hora** marque tu velocímetro. **En la ciudad, puede ser la mitad.**

      ![En carretera, a 80 km/h, se dejan 80 metros; en ciudad, a 50 km/h, 25 metros](c6-metros-de-distancia)

      Ir pegado no te hace llegar antes. Ves menos hacia adelante, te cuesta más adelantar y manejas a tirones, gastando más combustible.

      Ajusta la distancia a tu velocidad y al estado del pavimento. En un taco, donde los espacios se achican, pon más atención y ten el pie listo sobre el freno.
  - key: tres-segundos
    title: La regla de los tres segundos
    body: |
      Calcular metros a ojo es difícil. En carretera resulta más cómodo medir tiempo, porque la misma cuenta sirve a cualquier velocidad: mientras más rápido vas, más metros caben en ella.

      1. Elige un punto fijo, como un árbol o un poste.
      2. Cuando el vehículo de adelante pase junto a él, cuenta «mil uno, mil dos, mil tres».
      3. Si llegas al punto antes de terminar, vas muy cerca. Suelta un poco el acelerador.

      ![El auto de adelante pasa junto a un árbol y el tuyo viene tres segundos más atrás](c6-tres-segundos)

      Tres segundos bastan en buenas condiciones. Con mal tiempo o un camino en mal estado, **agrega más**.

      ### Otras razones para dejar espacio

      La ley pide que, al ir en fila por la derecha, dejes lugar suficiente para que **otro vehículo te adelante y entre sin peligro** delante de ti. La única excepción son los **cortejos fúnebres**; un grupo de amigos en caravana no lo es.

      En la ciudad, aléjate más de un auto con **patente extranjera**. Puede no conocer el lugar y frenar o virar de improviso.
  - key: costados
    title: El espacio a los costados
    body: |
      La distancia lateral también te protege, sobre todo donde se ve poco: en curvas, en lomas, de noche o con niebla.

      En una carretera de **una pista por sentido**, circula **lo más cerca posible del borde derecho** de la calzada, sin pisar la berma. Alguien que viene de frente, o detrás de ti, puede lanzarse a adelantar en mal momento, y cada centímetro lejos del eje es margen a tu favor.

      ### Junto a autos estacionados

      En la ciudad el peligro viene del otro lado. Al pasar junto a una fila de vehículos estacionados, deja un espacio equivalente al **ancho de una puerta**.

      ![Un auto pasa junto a otros estacionados, dejando lugar para una puerta que se abre](c6-ancho-de-puerta)

      Pueden ocurrir tres cosas sin aviso, aunque los autos parezcan vacíos:

      - Alguien abre una puerta para bajarse.
      - Un vehículo sale de su estacionamiento.
      - Un peatón aparece entre dos autos.

      Por eso no basta con apartarte: **reduce también la velocidad** y mira los huecos entre un vehículo y otro.
  - key: pistas
    title: Por cuál pista circular
    body: |
      La regla general es ir **por la mitad derecha de la calzada** y completamente dentro de una pista. Un auto montado sobre la línea estorba en dos pistas a la vez.

      Puedes usar la izquierda en estos casos:

      - Para **adelantar**, cuando necesitas traspasar el eje.
      - Cuando la mitad derecha está **impedida** por trabajos o por un siniestro.
      - En la ciudad, si la calzada tiene **tres o más pistas** demarcadas en tu sentido.
      - En la ciudad, si la calle es de **un solo sentido**.
      - En **autopistas y carreteras**. Aun así, lo recomendable es ir por la derecha y dejar la izquierda libre para quien quiera sobrepasar, aunque tú vayas a la velocidad máxima.

      Respeta además las señales que destinan una pista a cierta dirección, o al tránsito lento o rápido. Los letreros colgados sobre la calzada te ayudan a escoger con tiempo.
  - key: cambio
    title: Cambiarse de pista
    body: |
      Cada cambio de pista es un riesgo, así que evita los que no necesitas. Mirar lejos, hacia adelante y hacia atrás, te permite decidirlos con calma.

      Cuando toque hacerlo:

      1. Revisa el espejo interior y los laterales.
      2. Da un vistazo **por encima del hombro**, hacia el lado al que vas. Hay una zona junto a tu auto que los espejos no muestran, por bien regulados que estén.
      3. Avisa con anticipación, con el intermitente o con el brazo.
      4. Desplázate sin estorbar a nadie.

      ### De a una pista

      Puedes pasar **únicamente a la pista de al lado**. Está prohibido atravesarla para entrar de inmediato a una tercera, aunque señalices y la vía esté vacía.

      ![Un auto pasa a la pista central, avanza por ella y después pasa a la tercera](c6-cambio-por-etapas)

      Si necesitas cruzar dos, son dos maniobras: te cambias, circulas por esa pista, vuelves a mirar y a señalizar. Si no te alcanza la cuadra, sigue y vira más adelante.

      Y cuando sea otra persona la que quiere cambiarse, ayúdala dejándole espacio.
concepts:
  - id: c6-distancia-en-metros
    title: La distancia en metros
    rule: En carretera deja tantos metros como km/h marque tu velocímetro. En la ciudad, esa distancia puede bajar a la mitad.
    source: p. 87
    page: metros
    questions:
      - variation: 1
        situation: true
        text: Vas a 100 km/h por la Ruta 5, con buen tiempo. Guiándote por el velocímetro, ¿qué distancia dejas con el auto de adelante?
        answer: Unos 100 metros
        wrong:
          - text: Unos 50 metros
            note: La mitad se acepta en el tránsito urbano, no en carretera.
          - text: Unos 30 metros
            note: Eso es casi lo que recorres antes de empezar a frenar.
        explanation: En carretera, el número del velocímetro te da los metros que necesitas para reaccionar y frenar con margen.
      - variation: 2
        situation: true
        text: Circulas a 40 km/h por una avenida de Concepción, con el pavimento seco. ¿Hasta cuánto puedes acortar la distancia con el vehículo que te precede?
        answer: Hasta unos 20 metros
        wrong:
          - text: Hasta unos 10 metros
            note: Los gastarías enteros en el segundo que tardas en reaccionar.
          - text: Hasta unos 40 metros
            note: Esa es la medida de carretera; en ciudad puede ser la mitad.
        explanation: En el tránsito urbano basta, en metros, la mitad de lo que marca el velocímetro.
      - variation: 3
        text: Los autos A y B van por carretera, con buen tiempo. ¿Cuál guarda una distancia adecuada?
        picture: c6-dos-distancias
        alt: A va a 90 km/h y a 60 metros del vehículo de adelante. B va a 60 km/h y también a 60 metros
        answer: Solo el auto B
        wrong:
          - text: Los dos autos
            note: A 90 km/h, A necesita unos 90 metros.
          - text: Ninguno de ellos
            note: B cumple, con tantos metros como km/h.
        explanation: Una misma distancia puede ser buena o mala según la velocidad. Sesenta metros sirven a 60 km/h, pero no a 90.
  - id: c6-tres-segundos
    title: Medir la distancia en tiempo
    rule: En carretera debes pasar por un punto fijo al menos tres segundos después que el vehículo de adelante, y más si las condiciones son malas.
    source: p. 88
    page: tres-segundos
    questions:
      - variation: 1
        situation: true
        text: En carretera, el bus de adelante pasa junto a un poste. Cuentas «mil uno, mil dos» y ya estás en el poste. ¿Qué concluyes?
        answer: Que me falta al menos un segundo de distancia
        wrong:
          - text: Que llevo la distancia recomendada
            note: Dos segundos es la medida de otros países; aquí se cuentan tres.
          - text: Que me faltan al menos tres segundos más
            note: La cuenta completa es de tres, y ya llevabas dos.
        explanation: Debes alcanzar a decir «mil tres» antes de llegar al punto. Suelta un poco el acelerador y vuelve a medir.
      - variation: 2
        text: Al medir en segundos tu distancia con el vehículo de adelante, ¿cuándo empiezas a contar?
        answer: Cuando él pasa junto a un punto fijo
        wrong:
          - text: Cuando yo paso junto a un punto fijo
            note: En ese momento la cuenta termina.
          - text: Cuando se encienden sus luces de freno
            note: La distancia se mide antes de necesitarla, con una referencia fija.
        explanation: Mides cuánto tardas en llegar al lugar donde él estaba. Ese es el tiempo que tendrías para responder.
      - variation: 3
        situation: true
        text: Ibas a tres segundos de una camioneta cuando empieza a llover. Ambos bajan de 100 a 80 km/h. ¿Qué haces con tu cuenta?
        answer: Le sumo tiempo, porque cambió el clima
        wrong:
          - text: La mantengo, porque ya bajé la velocidad
            note: Tres segundos son para buenas condiciones, a cualquier velocidad.
          - text: La mantengo, porque sirve con todo clima
            note: Con mal tiempo o un camino en mal estado, tres segundos se quedan cortos.
        explanation: La cuenta se ajusta sola a la velocidad, pero no al clima. Con condiciones adversas hay que sumarle tiempo.
  - id: c6-espacio-en-la-fila
    title: Circular en fila
    rule: Al ir en fila por la derecha, deja espacio para que quien adelanta pueda entrar sin peligro. Solo se exceptúan los cortejos fúnebres.
    source: p. 89
    page: tres-segundos
    questions:
      - variation: 1
        situation: true
        text: Viajas a La Serena con dos autos de amigos, por un camino de una pista por sentido. ¿Cómo deben ir?
        answer: Separados por un espacio donde quepa otro auto
        wrong:
          - text: Juntos y bien cargados a la derecha
            note: Obligarían a un adelantamiento muy largo y peligroso.
          - text: Juntos en caravana y con las luces encendidas
            note: Encender luces no los exime de dejar espacio.
        explanation: Quien adelanta necesita poder volver a su pista después de cada vehículo. La ley exige dejarle ese lugar.
      - variation: 2
        text: ¿Qué vehículos están eximidos de dejar entre sí un espacio para quien adelanta?
        answer: Los de un cortejo fúnebre
        wrong:
          - text: Los camiones de una misma empresa
            note: Viajar en convoy no los exime.
          - text: Los buses de una gira escolar
            note: Deben dejar espacio como cualquier otro vehículo.
        explanation: La ley contempla una única excepción, la caravana que acompaña un funeral.
      - variation: 3
        situation: true
        text: Sigues a un camión lento y no piensas adelantarlo. Según la ley, ¿para qué debe alcanzar el espacio que le dejas, además de para frenar?
        answer: Para que entre un vehículo que me pase
        wrong:
          - text: Para ver los neumáticos traseros del camión
            note: Esa referencia sirve cuando estás detenido en un semáforo.
          - text: Para que me vea por sus espejos
            note: Conviene que te vea, pero lo que la ley exige es un lugar para quien adelanta.
        explanation: Si te pegas al camión, quien venga detrás tendrá que pasar a los dos de una vez, sin dónde refugiarse.
  - id: c6-ubicacion-en-la-pista
    title: Tu lugar en la carretera
    rule: En una carretera de una pista por sentido, circula lo más cerca posible del borde derecho de la calzada.
    source: p. 89
    page: costados
    questions:
      - variation: 1
        text: En esta carretera de doble tránsito, ¿cuál de los autos va mejor ubicado?
        picture: c6-tres-ubicaciones
        alt: A va pegado al eje, B va dentro de la pista junto a la línea de borde y C va con medio auto en la berma
        answer: El auto B
        wrong:
          - text: El auto A
            note: Junto al eje no le queda margen si alguien invade su pista.
          - text: El auto C
            note: Se alejó del eje, pero por la berma no se circula.
        explanation: Cerca del borde derecho, y dentro de la calzada, quedas lo más lejos posible de quien adelante en mal momento.
      - variation: 2
        situation: true
        text: Hay neblina en un camino de una pista por sentido y te acercas a una loma. ¿En qué parte de tu pista te ubicas?
        answer: Hacia el borde derecho
        wrong:
          - text: Junto al eje de la calzada
            note: Es donde primero aparecerá quien venga invadiendo tu lado.
          - text: Justo al centro
            note: Desaprovechas un margen que puede evitar un choque frontal.
        explanation: Con poca visibilidad, un vehículo mal ubicado aparece de golpe. La distancia al eje es tu protección.
      - variation: 3
        text: ¿Cuál es la razón principal para ir cargado a la derecha en una carretera de una pista por sentido?
        answer: Que otros pueden adelantar cuando no deben
        wrong:
          - text: Que así tengo más a mano la berma
            note: Lo que te protege es la distancia al eje; por la berma no se circula.
          - text: Que las motos pueden pasar por mi pista
            note: Dentro de tu pista pueden sobrepasarte únicamente si estás detenido.
        explanation: No controlas los errores ajenos, pero sí cuánto espacio queda para que no terminen en un choque.
  - id: c6-pasar-junto-a-estacionados
    title: Junto a autos estacionados
    rule: Al pasar junto a vehículos estacionados, deja el ancho de una puerta y reduce la velocidad.
    source: p. 89
    page: costados
    questions:
      - variation: 1
        text: ¿Qué referencia sirve para saber cuánto apartarte de una fila de autos estacionados?
        answer: El ancho de una puerta
        wrong:
          - text: El ancho de un espejo
            note: Evita un roce, pero no te salva de una puerta que se abre.
          - text: El ancho de un auto entero
            note: Es más de lo necesario y te sacaría de tu pista.
        explanation: Alguien puede bajarse sin mirar. Con ese espacio, su puerta no alcanza tu trayectoria.
      - variation: 2
        situation: true
        text: Avanzas así por una calle de un solo sentido, a 30 km/h. ¿Qué deberías corregir?
        picture: c6-pegado-a-estacionados
        alt: Tu auto pasa a 30 centímetros de una fila de autos estacionados, con espacio libre a su izquierda
        answer: La separación, aunque los autos se vean vacíos
        wrong:
          - text: La separación, solo si veo a alguien adentro
            note: Desde atrás cuesta ver a los ocupantes, y también puede salir un peatón.
          - text: Nada, aunque pase a 30 cm de los autos
            note: Hace falta el ancho de una puerta; 30 cm es la separación máxima de la cuneta al estacionar.
        explanation: Una puerta abierta ocupa mucho más que 30 centímetros, y no avisa.
      - variation: 3
        situation: true
        text: Pasas junto a una larga fila de autos estacionados cerca de una feria, y ya dejaste espacio para sus puertas. ¿Qué más corresponde?
        answer: Ir más lento y mirar entre los autos
        wrong:
          - text: Ir más lento y avisar con toques de bocina
            note: La bocina no se usa como aviso de rutina.
          - text: Ir más lento, con las luces de emergencia
            note: Indican un vehículo detenido, y no te ayudan a ver a nadie.
        explanation: Los autos estacionados esconden a quien va a cruzar. A menor velocidad alcanzas a frenar si aparece.
  - id: c6-pista-izquierda
    title: El uso de la pista izquierda
    rule: Se circula por la derecha. La izquierda se usa para adelantar, si la derecha está impedida, en calles de un sentido o de tres pistas, y en carretera conviene dejarla libre.
    source: p. 90
    page: pistas
    questions:
      - variation: 1
        situation: true
        text: Vas a la velocidad máxima por la pista izquierda de una autopista, y la derecha está despejada. ¿Qué es lo recomendable?
        answer: Pasarme a la derecha y dejar libre la otra
        wrong:
          - text: Seguir ahí hasta acercarme a mi salida
            note: Ir a la máxima no justifica ocupar la pista de sobrepaso.
          - text: Seguir ahí y dejar la otra a los más lentos
            note: La pista derecha es para todos, también para quien va al límite.
        explanation: Dejar libre la izquierda permite que los sobrepasos ocurran por donde todos los esperan.
      - variation: 2
        situation: true
        text: En una calle urbana de un solo sentido y dos pistas, Sofía recorre varias cuadras por la izquierda sin sobrepasar a nadie. ¿Puede hacerlo?
        answer: Sí, en esa calle sirve cualquier pista
        wrong:
          - text: Sí, siempre que vaya a virar a la izquierda
            note: No necesita un motivo; también puede seguir derecho por ahí.
          - text: No, harían falta tres pistas
            note: Que la calle urbana sea de un solo sentido ya es suficiente.
        explanation: En la ciudad, una calzada de un solo sentido es uno de los casos en que se permite circular por la izquierda.
      - variation: 3
        text: En una calle de doble tránsito con una pista por lado, ¿qué justifica ocupar la mitad izquierda?
        answer: Que unos trabajos tengan cerrada la mitad derecha
        wrong:
          - text: Que vaya a virar a la izquierda en la esquina
            note: Para virar te acercas al eje, pero sin traspasarlo.
          - text: Que quiera abrirme para virar cómodo a la derecha
            note: El viraje a la derecha se prepara junto al borde derecho.
        explanation: La mitad izquierda es del sentido contrario. Se ocupa para adelantar o cuando no es posible pasar por la derecha.
  - id: c6-una-pista-a-la-vez
    title: Cruzar varias pistas
    rule: Solo puedes cambiarte a la pista de al lado. No puedes atravesarla para entrar de inmediato a una tercera.
    source: p. 90
    page: cambio
    questions:
      - variation: 1
        situation: true
        text: La avenida es de un solo sentido, está vacía y vas señalizando. ¿Puedes hacer la maniobra de la imagen?
        picture: c6-cambio-de-corrido
        alt: Tres pistas. Una flecha lleva tu auto desde la pista derecha hasta la izquierda en una sola diagonal
        answer: No, antes debo circular por la pista central
        wrong:
          - text: Sí, puedo cruzar las dos líneas segmentadas
            note: Cada línea se puede traspasar, pero no las dos de corrido.
          - text: Sí, siempre que vaya a virar en la esquina
            note: Necesitar un viraje no crea una excepción.
        explanation: Los cambios se hacen de a una pista. Desde la primera no puedes comprobar bien lo que ocurre en la tercera.
      - variation: 2
        situation: true
        text: Vas por la pista izquierda de tres y notas que la calle donde debías virar a la derecha está a 30 metros. ¿Qué haces?
        answer: Me cambio de a una pista y viro en otra esquina
        wrong:
          - text: Señalizo y cruzo ambas pistas en esos 30 metros
            note: Los 30 metros son para señalizar; no permiten cruzar dos pistas de una vez.
          - text: Me detengo a esperar que ambas pistas queden libres
            note: Bloquearías tu pista, y cruzarlas de corrido seguiría prohibido.
        explanation: En 30 metros no caben dos cambios de pista bien hechos. Lo correcto es dar una vuelta algo más larga.
      - variation: 3
        text: ¿Cuántas pistas puedes desplazarte en una misma maniobra?
        answer: Una, en cualquier tipo de vía
        wrong:
          - text: Una en ciudad y dos en autopista
            note: La regla es la misma en autopista.
          - text: Las que estén libres, si señalizo
            note: Ni la señal ni la vía vacía permiten pasar de inmediato a una tercera.
        explanation: Cada pista exige su propia revisión y su propio aviso, para que los demás puedan prever dónde estarás.
  - id: c6-revisar-antes-del-cambio
    title: Antes de cambiar de pista
    rule: Cámbiate de pista solo si lo necesitas, tras revisar el espejo interior y los laterales y mirar por encima del hombro.
    source: p. 91
    page: cambio
    questions:
      - variation: 1
        situation: true
        text: Quieres pasarte a la pista izquierda. ¿Cómo te aseguras de descubrir a una moto que va en esa posición?
        picture: c6-moto-al-costado
        alt: Una moto circula por la pista izquierda, a la altura de la parte trasera de tu auto
        answer: Con un vistazo por encima del hombro
        wrong:
          - text: Con un vistazo al espejo interior
            note: Ese espejo muestra lo que va detrás, no lo que va al costado.
          - text: Con un vistazo al espejo lateral izquierdo
            note: Hay que mirarlo, pero deja sin cubrir la zona junto a la parte trasera del auto.
        explanation: Junto a la parte trasera del auto hay una zona que los espejos no cubren. Se revisa mirando sobre el hombro.
      - variation: 2
        situation: true
        text: Benjamín dice que, con los tres espejos bien regulados, no necesita mirar sobre el hombro para cambiarse de pista. ¿Tiene razón?
        answer: No, ese vistazo hace falta en todo cambio
        wrong:
          - text: Sí, y así no aparta la vista del camino
            note: Los espejos dejan zonas sin cubrir, aunque estén bien regulados.
          - text: No, aunque hacia la derecha sí bastan
            note: A la derecha también puede ir oculta una moto o una bicicleta.
        explanation: La revisión completa incluye el espejo interior, los laterales y una mirada breve por encima del hombro.
      - variation: 3
        situation: true
        text: En un taco, Carla se pasa a cada rato a la fila que avanza más. Siempre mira y señaliza. ¿Cómo evalúas su conducción?
        answer: Mal, porque cada cambio agrega un riesgo evitable
        wrong:
          - text: Bien, porque ayuda a repartir el tránsito
            note: Los cambios innecesarios deben evitarse, aunque estén bien ejecutados.
          - text: Mal, porque en un taco está prohibido cambiarse
            note: No está prohibido; puede hacerlo cuando lo necesite.
        explanation: Todo desplazamiento lateral tiene riesgo. La primera pregunta antes de cambiarte es si de verdad hace falta.
