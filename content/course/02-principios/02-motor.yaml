id: t2-motor
title: Combustible, calor y escape
pages:
  - key: combustible
    title: Cuidado con los vapores
    body: |
      El **sistema de combustible** lleva la gasolina desde el estanque hasta el motor. Lo más peligroso de ella es lo que no ves: sus **vapores**, que se inflaman con facilidad y pueden causar cáncer.

      Por eso, si en pleno viaje sientes un **olor fuerte a gasolina**, detente y busca la causa. Ventilar quita el olor, pero no el riesgo de incendio.

      ### En la bomba de bencina

      - Apaga el motor.
      - No fumes ni hables por celular.
      - Evita respirar los vapores.
      - Pide el **octanaje que indica el fabricante** para tu motor.

      ### Para contaminar menos

      Cada vez que abres la tapa del estanque se escapan vapores. Conviene abrirla lo menos posible, y la forma de lograrlo es **llenar el estanque** en cada carga, en vez de echar un poco cada día. También ayuda conducir parejo: frenar y acelerar a cada rato dispara el consumo.

      > En el indicador de combustible, **E** (*empty*) es vacío y **F** (*full*) es lleno.
  - key: refrigeracion
    title: Cuando el motor se calienta
    body: |
      El **sistema de refrigeración** mantiene el motor a la temperatura adecuada. Un líquido recorre sin parar unos canales del motor, recoge el calor y lo lleva al **radiador**.

      Ese **líquido refrigerante** es **agua destilada con anticongelante**. Si vas a la cordillera o a un lugar con temperaturas bajo cero, comprueba que tenga suficiente anticongelante: el agua congelada puede romper el motor y el radiador.

      ![Indicador de temperatura con la aguja junto a la letra H](c2-temperatura-alta)

      En el indicador, **C** (*cold*) es frío y **H** (*hot*) es caliente. Si la aguja se va hacia la H, **detén la marcha y repara la avería**. Las causas habituales son tres:

      - Queda poco refrigerante.
      - El circuito está obstruido.
      - La correa de la bomba de agua se cortó o está mal tensada.

      La mayoría de los autos tiene además un **ventilador eléctrico** que parte solo cuando sube la temperatura. Es normal oírlo en un taco, porque a baja velocidad le llega poco aire al radiador. Si no parte, puede haber un mal contacto, un fusible dañado o una falla en su correa.
  - key: escape
    title: Un gas que no avisa
    body: |
      El **sistema de escape** saca del motor los gases de la combustión y reduce su ruido. Entre esos gases va el **monóxido de carbono**, un veneno que **no tiene color ni olor**. Que no veas humo ni huelas nada no significa que el aire esté limpio.

      El monóxido puede entrar al auto de dos maneras:

      - Por un escape oxidado o roto. Un **ruido mucho más fuerte** de lo normal suele delatar roturas u hoyos en el silenciador.
      - Por el **portaequipaje abierto**, es decir, la maleta, por ejemplo cuando llevas un mueble que no cabe.

      Como no puedes detectarlo, el primer aviso te lo da el cuerpo: **dolor de cabeza y vómitos**. Es fácil confundirlos con un mareo de viaje.

      > A la menor sospecha, detente, **bájate del auto y respira aire fresco**. Descansar adentro es seguir respirando el gas.

      El escape se oxida con el tiempo, así que hazlo revisar aunque el auto ande bien.
concepts:
  - id: c2-vapores-gasolina
    title: Precauciones con la gasolina
    rule: Los vapores de la gasolina son inflamables y tóxicos. Carga con el motor apagado y sin celular, llena el estanque y detente si sientes un olor fuerte.
    source: p. 13
    page: combustible
    questions:
      - variation: 1
        situation: true
        text: En plena carretera sientes un fuerte olor a gasolina. No hay ningún testigo encendido. ¿Qué haces?
        answer: Me detengo a buscar la causa
        wrong:
          - text: Abro las ventanas y vigilo el indicador de combustible
            note: Ventilar quita el olor, pero una fuga puede incendiarse igual.
          - text: Bajo la velocidad y lo hago revisar al llegar
            note: El riesgo de incendio no disminuye por ir más lento.
        explanation: Un olor fuerte puede venir de una fuga, y los vapores se inflaman con facilidad. Detenerte a investigar previene un incendio.
      - variation: 2
        text: ¿Qué costumbre al cargar gasolina libera menos vapores al ambiente?
        answer: Llenar siempre el estanque
        wrong:
          - text: Cargar poco y seguido
            note: Así abres la tapa más veces, y en cada una se escapan vapores.
          - text: Cargar hasta la mitad del estanque
            note: Tendrías que cargar el doble de veces, con más vapores liberados.
        explanation: Los vapores salen cada vez que se abre la tapa. Con el estanque lleno pasa más tiempo hasta la próxima carga.
      - variation: 3
        situation: true
        text: En la bomba, Paula apaga el motor, pide llenar el estanque con el octanaje del manual, que es el más barato, y contesta una llamada mientras cargan. ¿En qué se equivocó?
        answer: En hablar por celular durante la carga
        wrong:
          - text: En pedir que llenaran el estanque
            note: Llenarlo es lo recomendado, porque la tapa se abre menos veces.
          - text: En no elegir un octanaje más alto
            note: El octanaje correcto es el que indica el fabricante.
        explanation: Mientras cargas hay vapores inflamables alrededor. Por eso se apaga el motor y no se fuma ni se habla por celular.
  - id: c2-sobrecalentamiento
    title: Temperatura del motor
    rule: Si la aguja de temperatura sube hacia la H, detén la marcha y repara. Puede faltar refrigerante, haber una obstrucción o fallar la correa de la bomba de agua.
    source: p. 13
    page: refrigeracion
    questions:
      - variation: 1
        situation: true
        text: Vas por la Ruta 68 y ves este indicador. ¿Qué corresponde hacer?
        picture: c2-temperatura-alta
        alt: Un indicador que va de la letra C a la letra H, con la aguja junto a la H
        answer: Detener la marcha y reparar la avería
        wrong:
          - text: Cargar combustible en la próxima bomba
            note: El indicador de combustible usa las letras E y F.
          - text: Seguir despacio hasta que la aguja baje
            note: Ir lento no corrige la falla, y al radiador le llega menos aire.
        explanation: La H viene de «hot», caliente. El motor se está sobrecalentando y seguir andando puede dañarlo.
      - variation: 2
        text: ¿Cuál de estas fallas hace subir la temperatura del motor?
        answer: La correa de la bomba de agua está mal tensada
        wrong:
          - text: A la batería le falta agua destilada
            note: Ese líquido es de la batería y no enfría el motor.
          - text: El silenciador del escape tiene un orificio
            note: Eso causa ruido y fugas de gases, no sobrecalentamiento.
        explanation: La bomba de agua hace circular el refrigerante. Si su correa patina o se corta, el calor se queda en el motor.
      - variation: 3
        situation: true
        text: En un taco, la temperatura del motor empieza a subir y el ventilador eléctrico no se activa. ¿Qué puede explicarlo?
        answer: Que tenga un fusible dañado o un mal contacto
        wrong:
          - text: Que se active solo a alta velocidad
            note: Es a baja velocidad cuando más se necesita, porque entra poco aire.
          - text: Que lleves apagada la ventilación de la cabina
            note: El ventilador del motor parte solo, sin depender de la ventilación interior.
        explanation: El ventilador debería partir por sí mismo al subir la temperatura. Si no lo hace, se revisan sus contactos, su fusible y su correa.
  - id: c2-refrigerante
    title: Líquido refrigerante
    rule: El refrigerante es agua destilada con anticongelante y circula entre el motor y el radiador. Bajo cero, necesita anticongelante suficiente para que no se dañen.
    source: p. 13
    page: refrigeracion
    questions:
      - variation: 1
        text: ¿De qué se compone el líquido que enfría el motor?
        answer: De agua destilada y anticongelante
        wrong:
          - text: De agua potable y anticongelante
            note: La mezcla se hace con agua destilada, no con agua de la llave.
          - text: De aceite liviano y anticongelante
            note: El aceite pertenece al sistema de lubricación, que es otro circuito.
        explanation: El agua destilada transporta el calor hasta el radiador y el anticongelante impide que se congele.
      - variation: 2
        situation: true
        text: Todo el verano rellenaste el refrigerante con pura agua destilada. Ahora el auto pasará una noche bajo cero en Farellones. ¿Qué riesgo corre?
        answer: Que se dañen el motor y el radiador
        wrong:
          - text: Que le cueste partir y nada más
            note: El problema no es la partida, sino el agua que se congela adentro.
          - text: Ninguno, si el nivel está en el máximo
            note: El nivel no protege del hielo; lo que hace falta es suficiente anticongelante.
        explanation: Al rellenar solo con agua, el anticongelante queda muy diluido. Bajo cero, el agua se congela dentro del motor y del radiador y puede romperlos.
      - variation: 3
        text: ¿Por dónde circula el líquido refrigerante mientras el auto anda?
        answer: Por el bloque del motor y el radiador
        wrong:
          - text: Por el radiador, sin entrar al motor
            note: El calor se recoge dentro del motor, en unos canales de su bloque.
          - text: Por las piezas móviles junto con el aceite
            note: El aceite va por otro circuito, el de lubricación, y no se mezcla con el refrigerante.
        explanation: El líquido recoge calor en los canales del motor y lo entrega en el radiador. Por eso son esas dos piezas las que se dañan si se congela.
  - id: c2-monoxido
    title: Gases de escape
    rule: El monóxido de carbono no tiene color ni olor y entra por un escape roto o el portaequipaje abierto. Ante dolor de cabeza o vómitos, sal a respirar aire fresco.
    source: p. 14
    page: escape
    questions:
      - variation: 1
        text: ¿Qué puede advertirte que está entrando monóxido de carbono al auto?
        answer: Dolor de cabeza y vómitos
        wrong:
          - text: Un olor parecido al del gas de cocina
            note: El monóxido de carbono no tiene olor.
          - text: Una neblina azulada en la cabina
            note: El monóxido de carbono no tiene color.
          - text: Tos y ardor en los ojos
            note: Este gas no irrita, y por eso pasa inadvertido.
        explanation: Como no se ve ni se huele, el primer aviso son los síntomas de la intoxicación.
      - variation: 2
        situation: true
        text: Llevas un mueble que no deja cerrar la maleta del auto. Al rato, a ti y a tu acompañante les duele la cabeza. ¿Qué hacen?
        answer: Paramos y nos bajamos del auto a respirar
        wrong:
          - text: Paramos y reposamos un rato en los asientos
            note: Dentro del auto seguirían respirando el gas acumulado.
          - text: Cerramos las ventanas y seguimos más despacio
            note: El gas entra por la maleta, y así quedaría encerrado.
        explanation: Con la maleta abierta pueden entrar gases de escape. A la menor señal de intoxicación hay que salir al aire fresco.
      - variation: 3
        situation: true
        text: Desde hace días el tubo de escape de tu auto suena mucho más fuerte. Aparte del ruido, ¿qué riesgo hay?
        answer: Que te intoxiques mientras manejas
        wrong:
          - text: Que el motor se sobrecaliente
            note: La temperatura depende del sistema de refrigeración, no del silenciador.
          - text: Que haya una fuga de combustible
            note: Por el escape salen gases, no la gasolina del estanque.
        explanation: Ese ruido suele indicar un silenciador roto o perforado. Por ahí puede escaparse monóxido de carbono hacia la cabina.
