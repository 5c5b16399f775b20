<!-- Invented test data, in a layout that the gazette uses. -->
<div id="textoxslt">
<p>Las solicitudes se presentarán en el plazo de quince días hábiles desde la publicación.</p><h5>ANEXO I</h5>
<table>
<tr><td>Orden</td><td>Unidad / Puesto</td><td>Nivel</td><td>Específico</td><td>Grupo</td></tr>
<tr><td rowspan="2">1</td><td>Embajada en Perú</td><td rowspan="2">22</td><td rowspan="2">8.400</td><td rowspan="2">A2C1</td></tr>
<tr><td>Mayordomo (7000171)</td></tr>
<tr><td>2</td><td>EMBAJADA EN CUBA - J. SECC. VISADOS (7000172)</td><td>22</td><td>8400,5</td><td>A2 - C1</td></tr>
<tr><td>3</td><td>Canciller. Consulado General en Lyon (7000173)</td><td>N-22</td><td>8.400,00 (1)</td><td>A2/ C1</td></tr>
<tr><td>4</td><td>CONSEJERO / CONSEJERA EN LA REPRESENTACIÓN PERMANENTE ANTE LA UE</td><td>28</td><td>18.400,00</td><td>A1</td></tr>
<tr><td>5</td><td>Rabat. Canciller.</td><td>22</td><td>8.400,00</td><td>A2</td></tr>
<tr><td>6</td><td>Consejería de Trabajo en Francia (París) Consejero 7000176</td><td>22</td><td>8.400,00</td><td>A2</td></tr>
</table>

</div>
