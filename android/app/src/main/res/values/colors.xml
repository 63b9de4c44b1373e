<resources>
    <color name="action">#2563eb</color>
    <color name="navy">#1e3a8a</color>
    <color name="page">#f8fafc</color>
</resources>
