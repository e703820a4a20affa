id: t7-niebla-y-viento
title: Niebla y viento
pages:
  - key: luces-niebla
    title: Las luces en la niebla
    body: |
      Cuando no ves, el impulso es poner más luz. Con niebla es un error. La niebla está hecha de gotas diminutas que actúan como un espejo, y las luces altas, que apuntan derecho hacia adelante, te devuelven una pared blanca. Las bajas apuntan al suelo: con ellas ves más y te ven mejor.

      | Luces | Con niebla |
      | --- | --- |
      | Bajas | Sí, de día y de noche |
      | Altas | No convienen |
      | Neblineros delanteros | Sí, junto con las bajas |
      | Neblinero trasero | Solo si es espesa |

      Los **neblineros delanteros** acompañan a las luces bajas, no las reemplazan. Si tu auto no los tiene, sigue con las bajas.

      El **neblinero trasero** es una luz roja muy intensa, hecha para que quien viene detrás te descubra a tiempo en una niebla cerrada. Esa misma intensidad lo deslumbra cuando la niebla es ligera o ya se levantó. Acuérdate de apagarlo apenas mejore la visibilidad.
  - key: niebla
    title: Avanzar con niebla
    body: |
      La niebla te quita dos cosas. La evidente es la visibilidad. La otra es la **adherencia**: moja el pavimento y lo deja tan resbaloso como cuando empieza a llover.

      Pide calma. No te esfuerces por adivinar lo que no alcanzas a ver.

      - **Ajusta la velocidad a tu vista.** Tienes que poder detenerte dentro del tramo que ves. Si ves 30 metros, tu detención completa debe caber en 30 metros, diga lo que diga el límite.
      - **Aléjate del vehículo de adelante.** Seguir de cerca sus luces da una falsa tranquilidad: si frena, te quedas sin espacio.
      - **Guíate por las líneas del pavimento**, la central y la del borde. Están cerca y muestran por dónde sigue el camino.
      - **No adelantes** si no ves bien hacia adelante.
      - **Evita detenerte en la calzada.** Quien viene detrás te verá demasiado tarde.

      Lo que aprendiste para la lluvia, como frenar con suavidad y desempañar los vidrios, sirve también aquí.
  - key: viento
    title: Viento de costado
    body: |
      El viento más peligroso es el que sopla **de lado**, sobre todo en caminos de montaña. Puede sacarte del camino o incluso volcar el vehículo. Esta señal, con una manga de viento, advierte los tramos donde es habitual:

      ![Rombo amarillo con una manga de viento](sign-PE-8)

      Cuando lo sientas:

      1. **Reduce la velocidad y baja de marcha.** Mientras más fuerte el viento, más baja la marcha. Así el auto se afirma mejor.
      2. **Toma el volante con firmeza y gíralo contra el viento**, es decir, hacia el lado desde donde sopla, lo justo para seguir derecho.
      3. **Atiende a las ráfagas.** Son peores que un viento parejo, porque el empujón aparece y desaparece sin aviso.

      Lo que a ti te mueve unos centímetros, a una bicicleta o a una moto la puede hacer tambalear o cambiar de trayectoria. Si vas a pasar a una, deja un espacio lateral generoso.
concepts:
  - id: c7-luces-en-niebla
    title: Luces con niebla
    rule: Con niebla usa las luces bajas junto con los neblineros delanteros, y el neblinero trasero solo si es espesa.
    source: p. 125
    page: luces-niebla
    questions:
      - variation: 1
        situation: true
        text: Una mañana entras en un banco de niebla en la Ruta 68. Tu auto tiene neblineros delanteros. ¿Cómo los usas?
        answer: Junto con las luces bajas
        wrong:
          - text: En lugar de las luces bajas
            note: Los neblineros son un complemento. Las bajas siguen encendidas.
          - text: Junto con las luces altas
            note: Las altas se reflejan en la niebla y anulan lo que ganas con los neblineros.
        explanation: Las bajas y los neblineros alumbran hacia el suelo, donde la luz sirve, y se encienden a la vez.
      - variation: 2
        text: Con niebla, ¿por qué se ve mejor con las luces bajas que con las altas?
        answer: Porque su haz apunta hacia el suelo
        wrong:
          - text: Porque su color atraviesa mejor las gotas
            note: Ambas tienen el mismo color. Lo que cambia es hacia dónde apuntan.
          - text: Porque su haz es más concentrado
            note: No se trata de perforar la niebla, sino de no alumbrarla de frente.
        explanation: Las gotas en suspensión reflejan la luz como un espejo. Las altas les dan de frente y te devuelven una pared blanca.
      - variation: 3
        situation: true
        text: Cruzaste una niebla cerrada con las luces bajas y el neblinero trasero. Ahora queda una bruma ligera y te sigue otro auto. ¿Qué debes apagar?
        answer: El neblinero trasero
        wrong:
          - text: Nada, mientras quede algo de bruma
            note: Con bruma ligera, el neblinero trasero deslumbra a quien te sigue.
          - text: Las luces bajas
            note: Las bajas se mantienen. Los neblineros no las reemplazan.
        explanation: La luz trasera de niebla es tan intensa que se reserva para la niebla espesa.
  - id: c7-conducir-en-niebla
    title: Velocidad con niebla
    rule: Con niebla hay menos visibilidad y menos adherencia; anda a una velocidad que te deje detenerte dentro de lo que ves.
    source: p. 125
    page: niebla
    doublePoint: true
    questions:
      - variation: 1
        situation: true
        text: La camanchaca cubre una ruta con máxima de 100 km/h y ves unos 40 m hacia adelante. ¿Cómo decides tu velocidad?
        answer: Debo poder detenerme en 40 m
        wrong:
          - text: Debo reducir a la mitad del límite
            note: No hay una fracción fija. Depende de cuánto alcances a ver.
          - text: Debo igualar al vehículo que me precede
            note: El de adelante puede ir demasiado rápido para lo que se ve.
        explanation: Justo donde termina tu vista puede haber un obstáculo. Reacción y frenado tienen que caber en el tramo visible.
      - variation: 2
        text: Hay niebla, pero no ha llovido en días. Al elegir tu velocidad, ¿debes contar con menos agarre que de costumbre?
        answer: Sí, igual que cuando empieza a llover
        wrong:
          - text: Sí, aunque solo con temperatura bajo cero
            note: No hace falta que hiele. La humedad basta para que el pavimento resbale.
          - text: No, lo que se pierde es visibilidad
            note: La niebla también moja la calzada, aunque no caiga una gota de lluvia.
        explanation: La niebla deja el pavimento como al comienzo de una lluvia, así que la frenada se alarga justo cuando ves menos.
      - variation: 3
        situation: true
        text: Con niebla ves unos 45 m. A tu velocidad recorres 17 m mientras reaccionas, y tu distancia de frenado es de 40 m. ¿Es adecuada esa velocidad?
        answer: No, porque necesito más metros de los que veo
        wrong:
          - text: Sí, porque mi frenado cabe en el tramo que veo
            note: Falta sumar lo que avanzas antes de pisar el freno.
          - text: No, porque con niebla el máximo legal es 30 km/h
            note: No existe un máximo fijo para la niebla. La medida es tu visibilidad.
        explanation: Entre reacción y frenado necesitas 57 m. Si algo aparece a 45 m, te faltarán 12 m para detenerte.
  - id: c7-guiarse-en-niebla
    title: Orientarse en la niebla
    rule: En la niebla guíate por las líneas del pavimento, aléjate del vehículo de adelante y evita adelantar o detenerte en la calzada.
    source: p. 125
    page: niebla
    questions:
      - variation: 1
        situation: true
        text: En una niebla espesa te cuesta saber por dónde sigue el camino. ¿Cuál es tu mejor referencia?
        answer: Las líneas del pavimento
        wrong:
          - text: Las luces del auto de adelante
            note: Para no perderlas tendrías que ir muy cerca, y repetirías sus errores.
          - text: Los focos de quienes vienen de frente
            note: Mirarlos te encandila y te lleva hacia la pista contraria.
        explanation: La línea central y la del borde quedan dentro del poco espacio que ves, y marcan la trayectoria real del camino.
      - variation: 2
        situation: true
        text: La niebla se cierra en un camino sin berma, aunque todavía distingues las líneas. Tu acompañante propone parar ahí, con las intermitentes. ¿Qué haces?
        answer: Sigo muy lento hasta hallar dónde salir de la calzada
        wrong:
          - text: Me detengo ahí, con las intermitentes puestas
            note: Con niebla, quien viene detrás verá esas luces demasiado tarde.
          - text: Me detengo ahí y pongo además el triángulo
            note: El auto seguiría en la pista, y tú caminarías por ella sin ser visto.
        explanation: Con niebla, un auto parado en la calzada es un obstáculo invisible. Si vas a detenerte, que sea fuera de ella.
      - variation: 3
        situation: true
        text: Con niebla, vas detrás de un camión lento y sus luces traseras empiezan a perderse de vista. ¿Qué haces?
        answer: Lo dejo alejarse y sigo con las bajas
        wrong:
          - text: Me acerco con cuidado y lo uso de guía
            note: Acercarte te deja sin espacio si el camión frena.
          - text: Pongo las altas y conservo la distancia
            note: Las altas se reflejan en la niebla y verías todavía menos.
        explanation: Con niebla la distancia de seguridad se aumenta. Para orientarte tienes las demarcaciones, no las luces de otro.
  - id: c7-viento-lateral
    title: Viento lateral
    rule: Con viento fuerte de costado, reduce la velocidad, usa una marcha más baja y gira el volante con firmeza contra el viento.
    source: pp. 125, 153
    page: viento
    questions:
      - variation: 1
        situation: true
        text: En la ruta a Puerto Natales ves esta señal. ¿Para qué te preparas?
        picture: sign-PE-8
        alt: Rombo amarillo con un cono de tela a franjas, sujeto a un poste
        answer: Para que el auto se desvíe de lado
        wrong:
          - text: Para el ruido de aviones a baja altura
            note: La cercanía de un aeródromo se anuncia con el dibujo de un avión.
          - text: Para parar ante un banderero
            note: El banderero se anuncia con una figura humana sobre fondo naranja.
        explanation: La manga advierte viento lateral, que puede sacarte de tu pista. Reduce y sujeta el volante con firmeza.
      - variation: 2
        situation: true
        text: Vas por esta recta con un viento fuerte, que sopla como muestran las flechas. ¿Qué haces con el volante?
        picture: c7-viento-de-costado
        alt: Tu auto avanza hacia arriba por un camino recto. Tres flechas de viento cruzan desde la izquierda hacia la derecha
        answer: Lo sujeto firme y lo cargo hacia la izquierda
        wrong:
          - text: Lo sujeto firme y lo cargo hacia la derecha
            note: Sumarías tu giro al empuje del viento y saldrías del camino.
          - text: Lo llevo suelto y dejo que se acomode al viento
            note: Sin una corrección firme, el viento va corriendo el auto.
        explanation: El viento te empuja hacia la derecha. Para seguir derecho se gira contra él, hacia el lado desde donde sopla.
      - variation: 3
        situation: true
        text: Cruzas un paso cordillerano y el viento de costado se hace cada vez más fuerte. ¿Cómo ajustas la marcha y la velocidad?
        answer: Marcha más baja y menos velocidad
        wrong:
          - text: Marcha más alta y algo menos de velocidad
            note: La marcha alta sirve para subir con nieve. Con viento se baja de marcha.
          - text: Marcha más baja y algo más de velocidad
            note: Ir más rápido no corta el viento, y cada desvío te lleva más lejos.
        explanation: A más viento, más baja la marcha. Yendo lento el auto se afirma mejor y tienes tiempo de corregir.
