<!-- Invented test data, in a layout that the gazette uses. -->
<div id="textoxslt">
<table><thead>
<tr><th>Orden</th><th>Unidad</th><th>Puesto</th><th>Denominación</th><th>Grupo</th><th>Nivel CD</th><th>C. específico mensual</th></tr>
</thead><tbody>
<tr><td>1</td><td>OFICINA CONSULAR EN ORAN</td><td>7000041</td><td>CANCILLER</td><td>A2C1</td><td>22</td><td>500,00</td></tr>
</tbody></table>
<table><thead>
</thead><tbody>
<tr><td>2</td><td>OFICINA CONSULAR EN ARGEL</td><td>7000042</td><td>VICECANCILLER</td><td>C1</td><td>N20</td><td>por determinar</td></tr>
</tbody></table>
</div>
