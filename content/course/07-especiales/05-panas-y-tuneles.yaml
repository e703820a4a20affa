id: t7-panas-y-tuneles
title: Panas en ruta y túneles
pages:
  - key: berma
    title: Una pana en la autopista
    body: |
      Si el auto falla pero todavía anda, lo mejor es **tomar la próxima salida** o llegar a un área de servicio. La berma es el plan B, porque ahí el tránsito te pasa al lado a toda velocidad.

      Si no queda otra:

      1. Detente en la berma, **lo más lejos posible de las pistas** y, ojalá, cerca de un teléfono SOS.
      2. Enciende las luces de emergencia. Si está oscuro o se ve poco, suma las de estacionamiento.
      3. Ponte el chaleco reflectante. Bajen todos por las **puertas del lado derecho**, tú también.
      4. Esperen cerca del auto, pero **fuera de la calzada y de la berma**, sin perder de vista a niñas y niños.
      5. Llama a un servicio de emergencia o a Carabineros con tu celular. Si no hay señal, usa el teléfono SOS.

      ![Un auto detenido en la berma, con sus ocupantes esperando en el terreno, más allá de la berma](c7-pana-en-berma)

      Si afuera sientes que corres peligro, vuelve al auto por la puerta derecha y abróchate el cinturón, aunque esté detenido.
  - key: pista
    title: Si no llegas a la berma
    body: |
      Quedar detenido en plena pista de una autopista es lo más peligroso de una pana, porque nadie espera encontrar un auto parado ahí. Varias costumbres que sirven en otros caminos aquí se vuelven en tu contra.

      **Lo primero es encender las luces de emergencia.** Después, mira el tránsito y decide:

      | Si bajarte es… | Haz esto |
      | --- | --- |
      | Seguro | Sal con el chaleco reflectante ya puesto |
      | Riesgoso | Quédate adentro, con el cinturón abrochado, hasta que llegue la ayuda |

      Y hay dos cosas que no debes intentar:

      - **Poner el triángulo** u otro reflectante en la calzada. Tendrías que caminar entre vehículos que no alcanzan a esquivarte.
      - **Reparar el auto**, por simple que parezca el arreglo. El chaleco te hace visible, pero no detiene a nadie.

      > Si ves a otra persona en esta situación, la manera de ayudarla es avisar a Carabineros.
  - key: tunel
    title: Cruzar un túnel
    body: |
      En un túnel hay poca luz, poco aire y ningún lugar adonde apartarse. Por eso la preparación empieza afuera, cuando ves esta señal:

      ![Rombo amarillo con un arco negro](sign-PE-5)

      - Comprueba que el **combustible** alcance.
      - **Enciende las luces antes de entrar**, aunque el túnel esté bien iluminado. Si las prendes en la boca misma, quien te sigue puede confundirlas con las de freno.
      - Sácate los **lentes de sol**.
      - **Cierra las ventanas** y haz funcionar la ventilación.

      Adentro, fíjate en los letreros de mensaje variable y en los charcos que dejan las filtraciones.

      ### Si se forma un taco

      1. Enciende de inmediato las **luces de emergencia**, para avisar a quienes vienen detrás.
      2. Conserva la **distancia de seguridad**, aunque avances a paso de peatón o estés detenido.
      3. Si la fila no se mueve, **apaga el motor**: los gases de escape se acumulan.
  - key: emergencia-tunel
    title: Pana o incendio en un túnel
    body: |
      En ambos casos, lo primero es igual: **si el auto puede andar, sácalo del túnel**. Si no llega a la salida, arrímalo a la derecha, ojalá a un espacio para emergencias, y apaga el motor. Lo que sigue es opuesto:

      | Problema | Los ocupantes |
      | --- | --- |
      | Pana | Se quedan adentro, con cinturón |
      | Incendio | Bajan de inmediato |

      ### En una pana

      Enciende las luces de emergencia y espera la asistencia. Caminar o empujar el auto entre el tránsito, con poca luz, es más peligroso que quedarse en él. Sigue las instrucciones del personal del túnel.

      Si necesitas pedir ayuda, hazlo **únicamente desde un teléfono SOS**. Ese aparato le muestra a la central en qué punto estás; tu celular, aunque tenga señal, no.

      ### En un incendio

      Con el motor apagado y todos abajo, ataca el fuego con tu extintor o con uno de los que hay en el túnel, que están para eso. Si no logras apagarlo, pide ayuda por un teléfono de emergencia.
concepts:
  - id: c7-pana-en-berma
    title: Pana en la autopista
    rule: Ante una falla, sal de la autopista; si no puedes, detente en la berma, baja por la derecha y espera fuera de la calzada y de la berma.
    source: pp. 117-118
    page: berma
    questions:
      - variation: 1
        situation: true
        text: Quedaste en pana en la berma de la autopista y ya pediste ayuda. ¿En cuál de los lugares marcados esperas?
        picture: c7-donde-esperar
        alt: Auto detenido en la berma, desde arriba. A está en la berma detrás del auto; B, en la berma delante de él; C, en el terreno vecino
        answer: En C
        wrong:
          - text: En A
            note: Detrás del auto serías lo primero que golpee un vehículo que invada la berma.
          - text: En B
            note: El auto no te protege. Si lo chocan, sale lanzado hacia ti.
        explanation: Se espera cerca del vehículo, pero fuera de la calzada y también de la berma, que es adonde va a dar quien se desvía.
      - variation: 2
        situation: true
        text: Viajas sin acompañantes y una falla te deja en la berma de la autopista, junto a un terreno despejado. Ya tienes puesto el chaleco. ¿Qué haces?
        answer: Me bajo por la puerta del copiloto
        wrong:
          - text: Me bajo por mi puerta, cuando no venga nadie
            note: Quedarías de pie junto a la pista, donde un vehículo llega en segundos.
          - text: No me bajo, y espero con el cinturón puesto
            note: Eso queda para cuando afuera corres peligro. Aquí puedes esperar lejos de la berma.
        explanation: Todos salen por el lado derecho, también quien conduce. Así el auto queda entre tú y el tránsito.
      - variation: 3
        situation: true
        text: En la autopista el motor empieza a hacer un ruido raro, aunque el auto responde bien. Hay una salida a 500 m. ¿Qué haces?
        answer: Sigo hasta la salida y lo reviso fuera de la autopista
        wrong:
          - text: Me detengo de inmediato en la berma a revisarlo
            note: La berma queda para cuando el auto no puede llegar a una salida.
          - text: Avanzo despacio por la berma hasta la salida
            note: La berma no se usa para circular.
        explanation: Mientras el auto ande, la primera opción es dejar la autopista. Detenerse junto al tránsito rápido es un riesgo en sí mismo.
  - id: c7-pana-en-pista
    title: Detenido en plena pista
    rule: Si quedas en una pista de la autopista, enciende las luces de emergencia, baja solo si es seguro y no pongas triángulos ni intentes reparar.
    source: p. 118
    page: pista
    questions:
      - variation: 1
        situation: true
        text: Tu auto se apaga en la pista central de una autopista y no alcanzas la berma. Ya encendiste las luces de emergencia. ¿Qué haces con el triángulo?
        answer: Lo dejo guardado
        wrong:
          - text: Lo pongo bien atrás, con el chaleco puesto
            note: Eso se hace en otros caminos. Aquí tendrías que caminar por las pistas.
          - text: Lo pongo junto al parachoques
            note: Igual te expones al tránsito, y tan cerca no avisa a tiempo.
        explanation: En la calzada de una autopista no se instalan dispositivos reflectantes. El riesgo de un atropello supera lo que ayudan.
      - variation: 2
        situation: true
        text: Quedas detenido en la pista izquierda de la autopista, con las luces de emergencia. Los autos pasan rápido y sin pausa. ¿Cómo esperas la ayuda?
        answer: Dentro del auto, con el cinturón abrochado
        wrong:
          - text: Dentro del auto, con el cinturón desabrochado
            note: El mayor peligro es que te choquen, y para eso necesitas el cinturón.
          - text: En la berma, tras cruzar con el chaleco
            note: Con ese tránsito, cruzar las pistas es más riesgoso que quedarse.
        explanation: Se baja únicamente cuando hacerlo no es riesgoso. Mientras tanto, la carrocería y el cinturón son tu protección.
      - variation: 3
        text: A Rodrigo se le detiene el auto en una pista de la autopista. Sabe que es un borne suelto y que lo aprieta en un minuto. ¿Debe arreglarlo ahí?
        answer: No, aunque siga estorbando el tránsito
        wrong:
          - text: Sí, si usa chaleco y luces de emergencia
            note: Ser visible no basta cuando los demás no alcanzan a frenar.
          - text: Sí, si antes pone el triángulo
            note: En la calzada de una autopista no se pone el triángulo ni se repara nada.
        explanation: Un minuto de pie en la calzada es suficiente para un atropello. Hay que señalizar con las luces y esperar ayuda.
  - id: c7-entrar-tunel
    title: Antes de un túnel
    rule: Antes de un túnel, enciende las luces con anticipación, sácate los lentes de sol, cierra las ventanas y activa la ventilación.
    source: pp. 118-119
    page: tunel
    questions:
      - variation: 1
        situation: true
        text: Vas por la ciudad en un día de sol, con las luces apagadas, y ves esta señal. ¿Qué corresponde hacer?
        picture: sign-PE-5
        alt: Rombo amarillo con un arco negro bordeado de bloques
        answer: Encender las luces bajas desde ya
        wrong:
          - text: Encender las bajas solo si adentro está oscuro
            note: Se encienden aunque el túnel tenga buena iluminación.
          - text: Encender las luces de emergencia
            note: Dentro de un túnel, esas avisan de un taco o de una pana.
        explanation: La señal anuncia un túnel. Las luces se prenden antes de llegar a él, esté o no iluminado.
      - variation: 2
        text: ¿Por qué conviene encender las luces bastante antes de un túnel, y no justo al entrar?
        answer: Para que quien te sigue no crea que estás frenando
        wrong:
          - text: Para que los focos alcancen toda su potencia
            note: El motivo no está en tus focos, sino en lo que ve quien va detrás.
          - text: Para que tus ojos se adapten a la penumbra
            note: A pleno sol, tus focos no cambian la adaptación de tus ojos.
        explanation: Las luces traseras son rojas, como las de freno. Si aparecen de golpe en la boca del túnel, pueden provocar una frenada detrás de ti.
      - variation: 3
        situation: true
        text: Vas a cruzar el túnel Lo Prado, camino a Valparaíso. ¿Cómo llevas las ventanas y la ventilación?
        answer: Ventanas cerradas y ventilación encendida
        wrong:
          - text: Ventanas cerradas y ventilación apagada
            note: Cerrar está bien, pero el sistema de ventilación debe quedar funcionando.
          - text: Ventanas entreabiertas y ventilación apagada
            note: Por las ventanas entran directo los gases que se juntan en el túnel.
        explanation: Las ventanas cerradas te aíslan del aire del túnel, y la ventilación mantiene el aire de la cabina en movimiento.
  - id: c7-taco-en-tunel
    title: Un taco dentro del túnel
    rule: En un atochamiento dentro de un túnel, enciende las luces de emergencia, mantén la distancia y, si quedas detenido, apaga el motor.
    source: p. 119
    page: tunel
    questions:
      - variation: 1
        situation: true
        text: En medio de un túnel te encuentras con un taco y debes bajar mucho la velocidad. ¿Cómo avisas a quienes vienen detrás?
        answer: Con las luces de emergencia, de inmediato
        wrong:
          - text: Con las luces de emergencia, solo si quedo parado
            note: El aviso sirve desde el primer momento, aunque sigas avanzando.
          - text: Con el neblinero trasero, que se ve desde más lejos
            note: Esa luz es para la niebla espesa y deslumbra a quien te sigue.
        explanation: En un túnel no hay hacia dónde esquivar. Los de atrás necesitan saber cuanto antes que el tránsito se frenó.
      - variation: 2
        situation: true
        text: La fila quedó completamente detenida dentro de un túnel. No hay humo ni alarma. ¿Qué haces mientras esperas?
        answer: Apago el motor y me quedo en el auto
        wrong:
          - text: Dejo el motor andando, por si debo partir
            note: Decenas de motores encendidos llenan de gases un espacio cerrado.
          - text: Apago el motor y espero afuera
            note: Un taco no es motivo para bajarse. Afuera te expones al tránsito y a los gases.
        explanation: Con el auto detenido, el motor no hace más que contaminar el aire que todos respiran en el túnel.
      - variation: 3
        text: En un taco dentro de un túnel, Luis enciende las luces de emergencia, se arrima al auto de adelante para acortar la fila y apaga el motor. ¿Qué hizo mal?
        answer: Arrimarse al auto de adelante
        wrong:
          - text: Apagar el motor en plena calzada
            note: En un túnel, con la fila detenida, apagarlo es lo indicado.
          - text: Usar esas luces sin estar en pana
            note: En un túnel también se usan para advertir un atochamiento.
        explanation: Dentro de un túnel la distancia de seguridad se conserva incluso con el auto detenido.
  - id: c7-pana-en-tunel
    title: Pana en un túnel
    rule: Si el auto falla en un túnel, sácalo si puedes; si no se mueve, espera adentro con cinturón, y si pides ayuda, usa un teléfono SOS.
    source: p. 119
    page: emergencia-tunel
    questions:
      - variation: 1
        situation: true
        text: Vas con tu familia y el auto queda inmóvil dentro de un túnel, sin humo ni fuego. Ya encendiste las luces de emergencia. ¿Dónde esperan?
        answer: En el auto, con los cinturones puestos
        wrong:
          - text: Junto a la pared, tras bajar por la derecha
            note: Bajar por la derecha es para la berma de una autopista. En el túnel no hay adónde alejarse.
          - text: Afuera del túnel, tras caminar por la orilla
            note: Caminar junto al tránsito y con poca luz los expone a un atropello.
        explanation: Si no hay fuego, el lugar más protegido del túnel es el propio auto, con todos abrochados por si los chocan.
      - variation: 2
        situation: true
        text: Quedaste en pana en un espacio para emergencias de un túnel, al lado de un teléfono SOS. Tu celular tiene señal. ¿Cómo pides asistencia?
        answer: Solo por el teléfono SOS
        wrong:
          - text: Por celular desde el auto
            note: El celular no le indica a la central en qué punto del túnel estás.
          - text: Por cualquiera de los dos
            note: Únicamente el teléfono SOS muestra desde dónde llamas.
        explanation: Cada teléfono SOS corresponde a un lugar conocido del túnel, así que la ayuda sabe de inmediato adónde ir.
      - variation: 3
        situation: true
        text: A mitad de un túnel el motor pierde fuerza, pero el auto sigue avanzando y puede llegar a la salida. Enciendes las luces de emergencia. ¿Y ahora?
        answer: Continúo hasta quedar fuera del túnel
        wrong:
          - text: Me detengo en mi pista y apago el motor
            note: Quedarse en la pista es para cuando el auto ya no se puede mover.
          - text: Me orillo y salgo del túnel a pie
            note: Sin fuego no se abandona el auto. Caminar junto al tránsito te expone a un atropello.
        explanation: Un auto detenido es mucho más peligroso adentro que afuera. Mientras se mueva, la prioridad es sacarlo.
  - id: c7-incendio-en-tunel
    title: Incendio en un túnel
    rule: Si tu auto se incendia en un túnel, sácalo si puedes; si no, oríllate, apaga el motor, baja de inmediato y usa un extintor.
    source: p. 119
    page: emergencia-tunel
    questions:
      - variation: 1
        situation: true
        text: Te falta poco para salir de un túnel cuando empieza un fuego bajo el capó. El auto todavía responde. ¿Qué haces primero?
        answer: Sigo hasta salir del túnel
        wrong:
          - text: Me detengo ahí mismo y uso el extintor
            note: Detenerse adentro queda para cuando no es posible salir.
          - text: Me orillo y busco un teléfono SOS
            note: Dejarías el fuego y el humo dentro del túnel, pudiendo sacarlos.
        explanation: En un espacio cerrado, el humo amenaza a todos. Si el auto puede llegar afuera, el fuego se combate afuera.
      - variation: 2
        situation: true
        text: Tu auto se incendia en un túnel y no alcanzas a salir. Logras arrimarlo a la derecha. ¿En qué orden sigues?
        answer: Apago el motor, me bajo y uso un extintor
        wrong:
          - text: Apago el motor, pido ayuda y espero con el cinturón
            note: Esperar adentro vale para una pana. Con fuego hay que bajar de inmediato.
          - text: Me bajo, uso un extintor y apago el motor
            note: El motor se apaga antes de bajar, porque andando sigue alimentando el fuego.
        explanation: Apagar el motor toma un segundo y corta el paso de combustible. Después te pones a salvo y atacas el fuego desde afuera.
      - variation: 3
        situation: true
        text: Ya bajaste de tu auto, que tiene un fuego pequeño, dentro de un túnel. Tu extintor no funciona y ves otro en la pared. ¿Qué haces?
        answer: Lo uso y, si el fuego no cede, llamo por el teléfono SOS
        wrong:
          - text: Se lo dejo al personal del túnel y espero a que llegue
            note: Los extintores del túnel están a disposición de quien los necesite.
          - text: Lo uso y, si no cede, llamo por mi celular
            note: La ayuda se pide por el teléfono de emergencia, que indica dónde estás.
        explanation: Puedes usar tu extintor o uno del túnel. Si no basta, el teléfono de emergencia permite que te ubiquen enseguida.
