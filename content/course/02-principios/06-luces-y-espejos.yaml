id: t2-luces-y-espejos
title: Luces, espejos y revisión
pages:
  - key: luces-obligatorias
    title: Las luces que debes llevar
    body: |
      Las luces sirven para ver, para que te vean y para avisar lo que vas a hacer. Un vehículo motorizado de cuatro o más ruedas debe tener estas:

      | Luces | Adelante | Atrás |
      | --- | --- | --- |
      | Focos de altas y bajas | 2 | No |
      | De estacionamiento | 2 | 2 |
      | De viraje | 2 | 2 |
      | Rojas fijas | No | 2 |
      | De freno | No | 2 |
      | De retroceso | No | 2 |
      | De la patente | No | 1 |

      Los autos, jeeps, station wagons, camionetas, furgones y vehículos escolares llevan además una **tercera luz de freno**, al centro de la luneta.

      ### La prueba de la pared

      Mantén las luces limpias, funcionando y bien reguladas, porque un foco que apunta alto **encandila** aunque lleves las bajas. Para comprobarlo, estaciona en un lugar **plano**, a unos **10 metros** de una pared, y enciende las **luces bajas**. La luz debe llegar a la pared **por debajo de la altura de tus focos**.

      ![Un auto a 10 metros de una pared; su luz llega más abajo que la altura de los focos](c2-prueba-pared)
  - key: testigos-luces
    title: Los testigos de las luces
    body: |
      Desde tu asiento no ves tus propias luces, así que el tablero te cuenta cuáles llevas encendidas. Varios de estos testigos dibujan un foco de perfil: la diferencia está en los **rayos**.

      ![Testigos de luces bajas, altas, neblineros, posición, avería de luces y advertencia de peligro](c2-testigos-luces)

      - **Luces bajas:** verde, con los rayos inclinados hacia el suelo.
      - **Luces altas:** azul, con los rayos horizontales, porque alumbran lejos.
      - **Neblineros:** los rayos aparecen cruzados por una línea, que representa la niebla.
      - **Luces de posición:** verde, con dos focos pequeños que se dan la espalda.
      - **Avería de luces exteriores:** una ampolleta amarilla con un signo de exclamación. Da una vuelta al auto y busca cuál no enciende.
      - **Advertencia de peligro:** un triángulo rojo dentro de otro.

      Los dos que más conviene vigilar son el de las altas y el de los neblineros. Es fácil dejar esas luces encendidas por olvido, y quien lo sufre es otra persona.
  - key: luces-especiales
    title: Dos luces que se usan mal
    body: |
      ### Luces de advertencia de peligro

      Son todos los intermitentes destellando a la vez. Mucha gente las usa como un permiso para parar en cualquier parte, pero **nunca justifican un estacionamiento ilegal o peligroso**. Corresponden en dos casos:

      - Quedaste **detenido por una avería** y estás obstruyendo el paso.
      - Quieres avisar a quienes vienen detrás de un **peligro u obstrucción** más adelante, por ejemplo cuando **te remolcan**.

      Úsalas solo el tiempo necesario para que los demás noten el aviso.

      ### Neblineros

      Las luces neblineras **no son obligatorias**. Si tu auto las tiene, puedes encenderlas únicamente cuando la visibilidad esté **muy reducida por niebla o por una lluvia torrencial**. La noche, un camino sin alumbrado o una llovizna no son motivo.

      Apágalas **apenas mejore la visibilidad**, aunque creas que más adelante volverá la niebla. Si vuelve, las enciendes de nuevo.
  - key: espejos
    title: Lo que el espejo no muestra
    body: |
      Los espejos te dejan ver lo que pasa atrás y a los costados, pero tienen dos trampas.

      La primera: la mayoría de los espejos laterales son **convexos**, o sea, curvados hacia afuera. Abarcan más, pero todo se ve **más pequeño y más lejos** de lo que está. Ese auto que parece lejano viene más cerca.

      La segunda: por muy bien que los regules, **siempre quedan zonas que no ves**. Se llaman **puntos ciegos** o ángulos muertos.

      ![Un auto visto desde arriba, con las zonas que cubren los espejos y un punto ciego a cada costado](c2-puntos-ciegos)

      Los más traicioneros están **a los costados, un poco detrás de ti**. También los pilares del parabrisas tapan una parte de la calle. En cualquiera de ellos cabe un peatón, una bicicleta o una moto, justo quienes no tienen carrocería que los proteja.

      > Antes de poner el auto en movimiento, mira los espejos y **gira la cabeza** para revisar los puntos ciegos.
  - key: antes-de-partir
    title: Un minuto antes de partir
    body: |
      Una revisión corta evita descubrir los problemas en plena marcha. Comprueba neumáticos, luces, frenos, bocina y cinturones; también los limpiaparabrisas y su líquido, la ventilación y el desempañador. Después, acomódate:

      - **Asiento.** Al tomar el volante, tus brazos deben quedar **ligeramente flexionados**.
      - **Espejos.** Deben mostrarte **tanta calzada como sea posible**, junto con el tránsito que te sigue.
      - **Vidrios.** Limpios, igual que los focos y los espejos. Si están empañados, enciende el ventilador, orienta las salidas de aire y activa el desempañador de la luneta.
      - **Calzado.** Debe dejarte controlar bien los pedales.
      - **Puertas.** Bien cerradas. Si llevas niñas o niños, que vayan sujetos y no puedan abrirlas desde adentro.
      - **Objetos.** Ninguno suelto: en una frenada brusca salen disparados y pueden herir a alguien. Guárdalos en la maleta.

      ### Lo que va siempre a bordo

      Lleva los **dispositivos reflectantes** de emergencia, un **extintor**, la **rueda de repuesto** y las **herramientas** para cambiarla.

      Lo último, justo antes de moverte, es mirar alrededor y revisar los puntos ciegos.
concepts:
  - id: c2-luces-obligatorias
    title: Luces exigidas al vehículo
    rule: Un auto debe tener focos de altas y bajas y luces de estacionamiento, de viraje, rojas fijas, de retroceso, de patente y tres de freno. Los neblineros son opcionales.
    source: pp. 20-21
    page: luces-obligatorias
    questions:
      - variation: 1
        situation: true
        text: Pisas el freno de tu camioneta mientras una amiga la mira desde atrás. ¿Cuántas luces de freno debe ver encenderse?
        answer: Tres
        wrong:
          - text: Dos
            note: Faltaría la tercera luz, que también se exige a las camionetas.
          - text: Cuatro
            note: Las otras dos luces rojas de atrás son fijas y no responden al pedal.
        explanation: A las dos luces de freno de los costados se suma una tercera, al centro de la luneta trasera.
      - variation: 2
        situation: true
        page: luces-especiales
        text: Comparas tres autos usados y a cada uno le falta un tipo de luces. ¿Cuál cumple igual con lo exigido?
        answer: El que no tiene luces neblineras
        wrong:
          - text: El que no tiene luz de patente
            note: La patente trasera debe llevar una luz que la ilumine.
          - text: El que no tiene luces de retroceso
            note: Se exigen dos luces de retroceso.
        explanation: Los neblineros son un equipo adicional que traen algunos vehículos. No están entre las luces obligatorias.
      - variation: 3
        text: ¿Qué luces debe llevar un automóvil tanto adelante como atrás?
        answer: Las de viraje y las de estacionamiento
        wrong:
          - text: Las de viraje y la de la placa patente
            note: La luz de la patente se exige únicamente atrás.
          - text: Las de estacionamiento y las neblineras
            note: Las neblineras no son obligatorias en ningún extremo.
        explanation: Tanto un viraje como un auto estacionado deben notarse desde los dos sentidos. Por eso van dos luces de cada tipo en cada extremo.
  - id: c2-ajuste-focos
    title: Regulación de los focos
    rule: En terreno plano y a unos 10 m de una pared, las luces bajas deben proyectarse por debajo de la altura de los focos. Si no, encandilan.
    source: p. 20
    page: luces-obligatorias
    questions:
      - variation: 1
        situation: true
        text: Quieres comprobar frente a una pared que tus focos no encandilan. ¿Cómo haces la prueba?
        answer: A unos 10 m, con las luces bajas
        wrong:
          - text: A unos 10 m, con las luces altas
            note: Las altas encandilan de todos modos, y las que se comprueban son las bajas.
          - text: A unos 2 m, con las luces bajas
            note: Tan cerca casi no se nota si el haz sube o baja.
          - text: A unos 2 m, con las luces altas
            note: La prueba se hace más lejos y con las bajas.
        explanation: En un lugar plano y a unos 10 m se ve con claridad si el haz de las luces bajas va descendiendo.
      - variation: 2
        situation: true
        text: Pruebas las luces bajas de tres autos frente a una pared. La línea segmentada marca la altura de los focos. ¿Cuál las tiene bien reguladas?
        picture: c2-tres-haces
        alt: En la pared, la luz del auto A llega sobre la línea, la del B justo hasta la línea y la del C bajo la línea
        answer: El auto C
        wrong:
          - text: El auto A
            note: Su luz sube, así que dará en los ojos de quien venga de frente.
          - text: El auto B
            note: No basta con igualar la altura de los focos, pues la luz debe quedar más abajo.
        explanation: Las luces bajas deben apuntar levemente hacia el suelo. Por eso, en la pared, su borde superior queda más abajo que los focos.
      - variation: 3
        situation: true
        text: De noche, varios conductores que vienen de frente se quejan de que los encandilas, aunque llevas las bajas. ¿Qué esperas encontrar al probarlas ante una pared?
        answer: Que la luz llega más arriba que los focos
        wrong:
          - text: Que la luz llega más abajo que los focos
            note: Así deben quedar las luces bajas, y de ese modo no encandilan.
          - text: Que la luz llega demasiado débil
            note: Una luz débil te deja ver menos, pero no encandila a nadie.
        explanation: Unos focos mal regulados encandilan incluso con las luces bajas, y eso puede causar un siniestro.
  - id: c2-testigos-luces
    title: Testigos de las luces
    rule: El foco azul de rayos horizontales indica luces altas; el verde de rayos inclinados, bajas; el de rayos cruzados, neblineros, y la ampolleta amarilla, una avería.
    source: p. 21
    page: testigos-luces
    questions:
      - variation: 1
        situation: true
        text: Entras de noche a Chillán con este testigo encendido. ¿Qué luces llevas?
        picture: c2-testigo-luces-altas
        alt: Testigo azul con un foco de perfil y rayos horizontales
        answer: Las luces altas
        wrong:
          - text: Las luces bajas
            note: El testigo de las bajas es verde y sus rayos apuntan al suelo.
          - text: Los neblineros
            note: En el de los neblineros, una línea cruza los rayos.
        explanation: El color azul y los rayos horizontales, que llegan lejos, identifican a las luces altas.
      - variation: 2
        situation: true
        text: Saliste de la niebla y quieres confirmar que apagaste los neblineros. ¿Cuál de estos testigos es el de ellos?
        picture: c2-testigos-focos
        alt: El testigo A es un foco con rayos cruzados por una línea, el B son dos focos pequeños opuestos y el C es un foco con rayos inclinados
        answer: El testigo A
        wrong:
          - text: El testigo B
            note: Los dos focos opuestos corresponden a las luces de posición.
          - text: El testigo C
            note: Los rayos inclinados y sin cruzar son los de las luces bajas.
        explanation: La línea que atraviesa los rayos representa la niebla.
      - variation: 3
        text: ¿Qué indica este testigo cuando se enciende?
        picture: c2-testigo-averia-luces
        alt: Testigo amarillo con una ampolleta rodeada de rayos y un signo de exclamación
        answer: Que falla una de las luces exteriores
        wrong:
          - text: Que quedó encendida la luz interior
            note: El signo de exclamación avisa de una falla, no de un olvido.
          - text: Que van activadas las luces de peligro
            note: Las luces de advertencia de peligro se indican con un triángulo rojo.
          - text: Que oscureció y debes encender las luces
            note: Este testigo no depende de la luz del día.
        explanation: La ampolleta amarilla con un signo de exclamación señala una avería en las luces de afuera. Revisa cuál dejó de encender.
  - id: c2-luces-de-peligro
    title: Luces de advertencia de peligro
    rule: Se usan solo por una avería o para avisar de un peligro u obstrucción, y por el tiempo necesario. Nunca justifican estacionar mal.
    source: pp. 20-21
    page: luces-especiales
    questions:
      - variation: 1
        text: ¿En cuál de estos casos corresponde encender las luces de advertencia de peligro?
        answer: Mientras otro vehículo te remolca
        wrong:
          - text: Mientras esperas a alguien en doble fila
            note: Estas luces no son una excusa para estacionar donde no se puede.
          - text: Mientras avanzas lento buscando una dirección
            note: Buscar una dirección no es una avería ni un peligro en la vía.
        explanation: Un auto remolcado es una obstrucción de la que hay que avisar a quienes vienen detrás.
      - variation: 2
        situation: true
        text: Jorge deja el auto dos minutos donde está prohibido estacionar, con todos los intermitentes encendidos, y entra a una farmacia. ¿Qué cambian esas luces?
        answer: Nada, porque el auto sigue estando mal estacionado
        wrong:
          - text: Convierten el estacionamiento en una simple detención
            note: Dejar el auto para ir a comprar es estacionar, con luces o sin ellas.
          - text: Lo autorizan, siempre que no obstruya el paso
            note: La prohibición rige aunque el auto no estorbe.
        explanation: Las luces de advertencia avisan de una avería o de un peligro. No dan ningún permiso.
      - variation: 3
        situation: true
        text: En la carretera ves un camión volcado más adelante y enciendes las luces de advertencia para avisar a quienes te siguen. ¿Es correcto?
        answer: Sí, y las apago cuando ya notaron el aviso
        wrong:
          - text: Sí, y las mantengo hasta salir de la carretera
            note: Deben usarse nada más que el tiempo necesario para advertir.
          - text: No, son solo para una avería del propio auto
            note: También sirven para advertir de un peligro u obstrucción más adelante.
        explanation: Avisar de un peligro a los de atrás es uno de sus dos usos. Cumplido el aviso, se apagan.
  - id: c2-neblineros
    title: Cuándo usar los neblineros
    rule: Los neblineros se usan solo con visibilidad muy reducida por niebla o lluvia torrencial, y se apagan apenas mejora.
    source: p. 21
    page: luces-especiales
    questions:
      - variation: 1
        text: Además de la niebla, ¿qué otra condición permite encender los neblineros?
        answer: Una lluvia torrencial
        wrong:
          - text: Una noche sin luna
            note: Para la oscuridad están las luces bajas y las altas.
          - text: Un túnel mal iluminado
            note: La falta de iluminación no es motivo para usar neblineros.
        explanation: Los neblineros se reservan para cuando la niebla o un aguacero reducen considerablemente la visibilidad.
      - variation: 2
        situation: true
        text: Cerca de La Serena sales de un banco de camanchaca y vuelves a ver bien, pero podría haber otro más adelante. ¿Qué haces con los neblineros?
        answer: Los apago ahora y los enciendo si vuelve la niebla
        wrong:
          - text: Los dejo encendidos por precaución en todo el tramo
            note: No se permiten por si acaso, sino mientras la visibilidad esté reducida.
          - text: Los apago cuando aparezca un vehículo de frente
            note: Deben apagarse al mejorar la visibilidad, venga alguien o no.
        explanation: El permiso para usarlos dura lo mismo que la mala visibilidad.
      - variation: 3
        situation: true
        text: De noche, con una llovizna fina, Andrea suma los neblineros a las luces bajas para distinguir los hoyos de un camino rural. ¿Está permitido?
        answer: No, porque la visibilidad no está muy reducida
        wrong:
          - text: No, porque se reservan para cuando hay niebla
            note: También se permiten con una lluvia torrencial; lo que decide es cuánto se alcanza a ver.
          - text: Sí, porque con lluvia dan más seguridad
            note: Una llovizna no basta; la lluvia debe ser tan fuerte que impida ver bien.
        explanation: Los neblineros no son un refuerzo para la noche. Sin niebla ni lluvia torrencial deben ir apagados.
  - id: c2-limites-espejos
    title: Límites de los espejos
    rule: Los espejos laterales convexos hacen ver todo más lejos y pequeño, y aun bien regulados dejan puntos ciegos que debes revisar mirando.
    source: pp. 21-22
    page: espejos
    questions:
      - variation: 1
        situation: true
        text: Antes de cambiar de pista ves una moto en tu espejo lateral, que es convexo. ¿Dónde está en realidad?
        answer: Más cerca de lo que parece
        wrong:
          - text: Más lejos de lo que parece
            note: Es la imagen la que se ve más lejos, no la moto.
          - text: Donde parece, si está bien regulado
            note: La regulación cambia lo que abarca el espejo, no su curvatura.
        explanation: Un espejo convexo achica las imágenes, y lo pequeño parece lejano. Tienes menos espacio del que crees.
      - variation: 2
        situation: true
        text: Llevas los espejos bien regulados y no giras la cabeza. ¿Cuál de estas motos es más probable que no veas?
        picture: c2-tres-motos
        alt: Tu auto en la pista central; la moto A va lejos detrás de ti, la B en la pista vecina junto a tu parte trasera y la C adelante en otra pista
        answer: La moto B
        wrong:
          - text: La moto A
            note: Viene justo detrás, donde la muestra el espejo interior.
          - text: La moto C
            note: Va más adelante y la ves por el parabrisas.
        explanation: Al costado y un poco más atrás hay un punto ciego. La moto ya salió del espejo y todavía no entra en tu campo visual.
      - variation: 3
        situation: true
        text: Felipe reguló con cuidado sus tres espejos. Para salir de donde está estacionado, señaliza, los mira, no ve a nadie y parte. ¿Qué le faltó?
        answer: Girar la cabeza hacia el costado
        wrong:
          - text: Abrir más los espejos laterales
            note: Ninguna regulación elimina por completo los puntos ciegos.
          - text: Repasar el espejo interior
            note: Lo que está en un punto ciego no aparece en ningún espejo, por más que lo mire.
        explanation: Los puntos ciegos se revisan mirando directamente, y hay que hacerlo antes de poner el auto en movimiento.
  - id: c2-antes-de-partir
    title: Preparar el puesto de conducción
    rule: Antes de partir, deja los brazos ligeramente flexionados, los espejos abarcando la mayor parte de la calzada y ningún objeto suelto.
    source: p. 22
    page: antes-de-partir
    questions:
      - variation: 1
        situation: true
        text: Te prestan un auto y acomodas el asiento. ¿Cómo deben quedar tus brazos al tomar el volante?
        answer: Con los codos levemente doblados
        wrong:
          - text: Con los codos totalmente estirados
            note: Si necesitas estirarlos del todo, el asiento está demasiado lejos.
          - text: Con los codos pegados al cuerpo
            note: Así quedas encima del volante y sin espacio para maniobrar.
        explanation: Una flexión ligera te deja girar el volante con soltura sin despegar la espalda del respaldo.
      - variation: 2
        situation: true
        text: Estás regulando los espejos laterales. ¿Qué deben mostrarte?
        answer: La mayor parte posible de la calzada
        wrong:
          - text: Mitad calzada y mitad tu propio auto
            note: Lo que ocupa tu carrocería se lo quita a la vista del tránsito.
          - text: La rueda trasera y el borde de la pista
            note: Con el espejo apuntando al suelo no ves quién se acerca.
        explanation: Los espejos están para ver el tránsito. Mientras más calzada abarquen, menos queda fuera de tu vista.
      - variation: 3
        situation: true
        text: Vas a llevar una caja de herramientas pequeña y pesada a pocas cuadras. ¿Dónde la pones?
        answer: En la maleta
        wrong:
          - text: En el asiento trasero
            note: En una frenada saldría lanzada hacia quienes van adelante.
          - text: En el asiento de al lado
            note: Tenerla a la vista no impide que salga disparada.
        explanation: En la cabina no debe ir nada suelto. Con una frenada brusca, cualquier objeto puede lesionar a alguien.
