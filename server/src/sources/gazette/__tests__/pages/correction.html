<!-- Invented test data, in a layout that the gazette uses. -->
<div id="textoxslt">
<p>En el puesto con código 7000091, donde dice: «5.000,00 €», debe decir: «6.000,00 €».</p>
<p>En el NRP, donde dice: «1234567», debe decir: «7654321».</p>
<p>Donde dice:</p>
<table><thead>
<tr><th>N.º</th><th>Puesto de trabajo</th><th>Nivel</th><th>Comp. esp.</th></tr>
</thead><tbody>
<tr><td></td><td>Embajada en Malta</td><td></td><td></td></tr>
<tr><td>2</td><td>Canciller (7000092)</td><td>18</td><td>1.000,00</td></tr>
</tbody></table>
<p>Debe decir:</p>
<table><thead>
<tr><th>N.º</th><th>Puesto de trabajo</th><th>Nivel</th><th>Comp. esp.</th></tr>
</thead><tbody>
<tr><td></td><td>Embajada en Malta</td><td></td><td></td></tr>
<tr><td>2</td><td>Canciller (7000092)</td><td>22</td><td>8.000,00</td></tr>
</tbody></table>
</div>
