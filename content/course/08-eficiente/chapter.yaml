title: Conducción eficiente
free: false
summary: |
  Con el mismo auto y los mismos viajes puedes gastar **entre 10 y 15% menos** de combustible, pagar menos mantención y contaminar menos.

  - **Planifica:** elige rutas despejadas, evita la hora punta y junta tus trámites.
  - Saca el peso inútil. Un **bulto en el techo** puede subir el consumo más de 20% en carretera.
  - Revisa los **neumáticos** al menos cada dos semanas, y mantén los filtros en buen estado.
  - Enciende **sin acelerar**, gana velocidad con suavidad y usa **marchas altas**.
  - Ir muy rápido gasta bastante más y ahorra pocos minutos.
  - Guarda distancia y suelta el acelerador temprano, **con el cambio puesto**: así se corta la inyección.
  - Apaga el motor si vas a parar **más de un minuto**, pero no en un semáforo común.
  - La **seguridad va primero**: al adelantar o en una emergencia, olvida el ahorro.
